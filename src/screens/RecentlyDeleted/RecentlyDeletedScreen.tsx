import { Text } from 'react-native';

export function RecentlyDeletedScreen() {
  return <Text>RecentlyDeleted</Text>;
}
