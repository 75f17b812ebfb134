import { Text } from 'react-native';

export function GlobalMapScreen() {
  return <Text>GlobalMap</Text>;
}
