import { Text } from 'react-native';

export function StatsScreen() {
  return <Text>Stats</Text>;
}
