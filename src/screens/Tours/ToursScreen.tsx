import { Text } from 'react-native';

export function ToursScreen() {
  return <Text>Tours</Text>;
}
