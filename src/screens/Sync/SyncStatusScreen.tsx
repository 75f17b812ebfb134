import { Text } from 'react-native';

export function SyncStatusScreen() {
  return <Text>SyncStatus</Text>;
}
