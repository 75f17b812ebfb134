import { Fragment } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../config/theme';
import { formatNumber, pluralizeNoun } from '../format/numbers';
import { Row } from './Row';
import { Text } from './Text';

interface Stat {
  value: string;
  label: string;
}

interface StatRowProps {
  stats: Stat[];
  style?: StyleProp<ViewStyle>;
}

export function createCountStat(count: number, singular: string, plural?: string): Stat {
  return { value: formatNumber(count), label: pluralizeNoun(count, singular, plural) };
}

/** Each figure is one accessible element, named "1,082 km". */
export function StatRow({ stats, style }: StatRowProps) {
  return (
    <Row gap={0} style={style}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={[styles.stat, stats.length === 2 && styles.half]}
          >
            <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '18%', alignItems: 'center', paddingHorizontal: 4 },
  // Keeps the dividers of stacked pairs in line.
  half: { flexBasis: 0 },
  divider: { width: 1, height: 32, backgroundColor: colors.divider },
});
