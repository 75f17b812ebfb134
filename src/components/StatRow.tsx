import { Fragment } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../config/theme';
import { Row } from './Row';
import { Text } from './Text';

interface StatRowProps {
  stats: { value: string; label: string }[];
  style?: StyleProp<ViewStyle>;
}

/** Each figure is one accessible element, named "1,082 km". */
export function StatRow({ stats, style }: StatRowProps) {
  return (
    <Row gap={0} style={style}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View accessible role="group" aria-label={`${value} ${label}`} style={styles.stat}>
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
  divider: { width: 1, height: 32, backgroundColor: colors.divider },
});
