import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Progress } from '../../components/Progress';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/theme';

interface ReadingStateProps {
  fraction: number | undefined;
  onCancel: () => void;
}

export function ReadingState({ fraction, onCancel }: ReadingStateProps) {
  const label = fraction === undefined ? 'Opening…' : 'Checking every record…';
  return (
    <>
      <Card style={styles.card}>
        <Progress label={label} fraction={fraction} onCancel={onCancel} />
      </Card>
      <Skeleton count={2} />
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg } });
