import { StyleSheet } from 'react-native';

import { colors } from '../config/theme';
import { IconButton } from './IconButton';

/** Sits at the trailing edge of a FieldBox. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <IconButton
      icon="close-circle"
      label={label}
      variant="plain"
      size={18}
      color={colors.textSecondary}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -18, marginRight: -14 } });
