import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, spacing } from '../config/theme';
import type { Tour } from '../domain/records';
import { formatDateRange } from '../format/dates';
import { formatCount, formatDistance } from '../format/numbers';
import { useSettingsStore } from '../stores/settingsStore';
import { Card } from './Card';
import { Icon } from './Icon';
import { SymbolTile } from './IconTile';
import { RouteSketch } from './RouteSketch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TourRowProps {
  tour: Pick<Tour, 'name' | 'color' | 'symbol' | 'startDate' | 'endDate'> & {
    distanceM: number;
    placeCount: number;
    sketch: string;
  };
  onPress?: () => void;
  /** If set, the row is a checkbox that `onPress` toggles. */
  isChecked?: boolean;
  /** False under a heading that already names the year. */
  hasYear?: boolean;
  /** Replaces the plain name, for example with highlighted matches. It is never truncated. */
  titleContent?: ReactNode;
  /** Shown under the figures. */
  badge?: ReactNode;
  /** Shown inside the card, below the pressable part, so it may hold buttons. */
  children?: ReactNode;
}

function CheckBadge({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.check, isChecked && styles.checkOn]}>
      {isChecked && <Icon name="check-bold" size={14} color={colors.onAccent} />}
    </View>
  );
}

export function TourRow(props: TourRowProps) {
  const { tour, onPress, isChecked, hasYear, titleContent, badge, children } = props;
  const color = isChecked === false ? colors.textSecondary : tour.color;
  const unit = useSettingsStore((settings) => settings.unit);
  const content = (
    <>
      <View>
        <SymbolTile
          symbol={tour.symbol}
          color={color}
          variant={isChecked === false ? 'tinted' : 'solid'}
        />
        {isChecked !== undefined && <CheckBadge isChecked={isChecked} />}
      </View>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={titleContent ? undefined : 2}>
          {titleContent ?? tour.name}
        </Text>
        <Text variant="metadata">{formatDateRange(tour.startDate, tour.endDate, { hasYear })}</Text>
        <Text variant="metadata">
          <Text variant="metadata" color={colors.text} style={styles.distance}>
            {formatDistance(tour.distanceM, unit)}
          </Text>
          {` · ${formatCount(tour.placeCount, 'place')}`}
        </Text>
        {badge}
      </View>
      <RouteSketch sketch={tour.sketch} color={color} />
    </>
  );

  return (
    <Card testID="tour-row" style={styles.card}>
      {onPress ? (
        <Touchable
          {...(isChecked !== undefined && {
            role: 'checkbox',
            'aria-checked': isChecked,
            hasHaptic: true,
          })}
          onPress={() => onPress()}
          style={styles.summary}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.summary}>{content}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 1 },
  check: {
    position: 'absolute',
    top: -7,
    left: -7,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  checkOn: { borderColor: colors.card, backgroundColor: colors.primary },
  distance: { fontFamily: fonts.semiBold },
});
