import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../config/theme';
import { Card } from './Card';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

interface RadioCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({ title, description, isSelected, onPress }: RadioCardProps) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={() => {
        playHaptic('light');
        onPress();
      }}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? colors.primary : colors.textSecondary}
      />
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        {description !== undefined && <Text variant="metadata">{description}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
});
