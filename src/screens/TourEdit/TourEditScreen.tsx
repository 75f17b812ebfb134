import { Text } from 'react-native';

export function TourEditScreen() {
  return <Text>TourEdit</Text>;
}
