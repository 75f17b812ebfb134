import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import { getFlagEmoji } from '../../domain/stats/countries';
import type { PlaceTotal } from '../../domain/stats/placeCounts';
import { formatCount } from '../../format/numbers';

interface CountryRowProps {
  country: PlaceTotal<string> & { name: string };
  onPress: () => void;
}

export function CountryRow({ country, onPress }: CountryRowProps) {
  const { key, name, tourIds, placeCount } = country;
  const counts = `${formatCount(tourIds.length, 'tour')} · ${formatCount(placeCount, 'place')}`;
  return (
    <ListRow
      aria-label={`${name}: ${counts}`}
      title={name}
      subtitle={counts}
      leading={
        <View aria-hidden style={styles.tile}>
          <Text variant="figure" allowFontScaling={false}>
            {getFlagEmoji(key)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.raised,
  },
});
