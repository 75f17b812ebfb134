import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../config/theme';
import type { Place, Tour } from '../../domain/records';
import { formatNumber } from '../../format/numbers';
import { AccessPrompt, LimitedAccessNote } from './AccessPrompts';
import { MatchSettingsRows } from './MatchSettingsRows';
import { NoPhotosCard } from './NoPhotosCard';
import { PromptCard } from './PromptCard';
import { ThumbnailList, ThumbnailSkeleton } from './ThumbnailList';
import { useRefreshPhotos } from './usePhotoAccess';
import { usePlacePhotos } from './usePlacePhotos';

export function PhotoStrip({ place, tour }: { place: Place; tour: Tour }) {
  const navigation = useNavigation();
  const { access, search } = usePlacePhotos(place.id);
  const refreshPhotos = useRefreshPhotos();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const matchCount = search.status === 'complete' ? search.matches.length : 0;

  function renderContent() {
    switch (search.status) {
      case 'noAccess':
        return <AccessPrompt isBlocked={access === 'blocked'} />;
      case 'searching':
        return <ThumbnailSkeleton fraction={search.fraction} />;
      case 'noDate':
        return (
          <PromptCard
            icon="calendar-question"
            title="Photos need a date"
            message="Give this place or its tour a date to see the photos you took here."
          >
            <Button
              label="Add a date"
              isCompact
              onPress={() =>
                navigation.navigate('PlaceEdit', { tourId: tour.id, placeId: place.id })
              }
            />
            <Button
              label="Tour dates"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('TourEdit', { tourId: tour.id })}
            />
          </PromptCard>
        );
      case 'failed':
        return (
          <PromptCard
            icon="alert-circle-outline"
            iconColor={colors.danger}
            title="Couldn’t look through your photos"
            message="Your library is untouched."
          >
            <Button label="Try again" variant="secondary" isCompact onPress={refreshPhotos} />
          </PromptCard>
        );
      case 'complete':
        if (matchCount > 0) return <ThumbnailList matches={search.matches} />;
        return (
          <NoPhotosCard
            lacksLocations={search.lacksLocations}
            onWiden={() => setIsSheetOpen(true)}
          />
        );
    }
  }

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Photos"
        detail={matchCount > 0 ? `${formatNumber(matchCount)} taken nearby` : undefined}
        style={styles.heading}
      />
      {renderContent()}
      {access === 'limited' && search.status === 'complete' && <LimitedAccessNote />}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Widen the search"
        subtitle="Applies to all your places"
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <View>
          <MatchSettingsRows />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { marginTop: 0 },
});
