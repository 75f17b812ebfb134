import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../config/icons';
import { colors, sizes, spacing } from '../../config/theme';
import { HighlightedText } from './HighlightedText';

interface MatchRowProps {
  icon: IconName;
  color: string;
  title: string;
  /** False for a title that only describes the match, such as a date. */
  isTitleSearched?: boolean;
  snippet: string | null;
  words: string[];
  onPress: () => void;
}

export function MatchRow(props: MatchRowProps) {
  const { icon, color, title, isTitleSearched, snippet, words, onPress } = props;
  return (
    <Touchable testID="search-match" onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} color={color} size={30} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={isTitleSearched ? 3 : 1}>
          {isTitleSearched ? <HighlightedText text={title} words={words} /> : title}
        </Text>
        {snippet !== null && (
          <Text variant="metadata" numberOfLines={2}>
            <HighlightedText text={snippet} words={words} />
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
