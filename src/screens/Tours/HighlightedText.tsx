import { StyleSheet, Text } from 'react-native';

import { applyAlpha } from '../../config/colorMath';
import { colors } from '../../config/theme';
import { splitAtMatches } from '../../domain/search/highlight';

/** Must be nested in a Text, whose font it inherits. */
export function HighlightedText({ text, words }: { text: string; words: readonly string[] }) {
  return splitAtMatches(text, words).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-highlight" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: colors.highlight, backgroundColor: applyAlpha(colors.highlight, 0.14) },
});
