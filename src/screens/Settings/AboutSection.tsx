import Constants from 'expo-constants';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';

const CREDITS = [
  { icon: 'map-outline', title: 'Maps', subtitle: 'Google Maps' },
  { icon: 'magnify', title: 'Address search', subtitle: 'Photon, © OpenStreetMap contributors' },
  {
    icon: 'earth',
    title: 'Countries and time zones',
    subtitle: 'country-coder and tz-lookup, with data © OpenStreetMap contributors',
  },
  { icon: 'shape-outline', title: 'Symbols', subtitle: 'Material Design Icons, by Pictogrammers' },
  { icon: 'format-font', title: 'Typeface', subtitle: 'Inter, by The Inter Project Authors' },
] as const;

export function AboutSection() {
  const [isCreditsSheetOpen, setIsCreditsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeading title="About" />
      <Card variant="list">
        <ListRow
          icon="shield-lock-outline"
          title="Private by design"
          subtitle="Wendlog has no adverts or analytics, and your photos never leave this phone. Maps load from Google."
        />
        <ListRow icon="heart-outline" title="Credits" onPress={() => setIsCreditsSheetOpen(true)} />
        <ListRow icon="information-outline" title="Version" value={Constants.expoConfig?.version} />
      </Card>
      <Sheet
        isOpen={isCreditsSheetOpen}
        title="Credits"
        onClose={() => setIsCreditsSheetOpen(false)}
      >
        <View>
          {CREDITS.map((credit) => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
