import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../config/theme';
import { clearFilter } from '../../stores/filterStore';

/** It stays near the top, where an open keyboard does not cover it. */
export function NoMatchesState() {
  return (
    <View style={styles.state}>
      <EmptyState
        isCompact
        icon="magnify"
        title="No tours match"
        message="Try other words or fewer filters."
      >
        <Button label="Clear filter" variant="secondary" onPress={clearFilter} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ state: { paddingTop: spacing.lg } });
