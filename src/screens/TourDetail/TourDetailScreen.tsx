import { Text } from 'react-native';

export function TourDetailScreen() {
  return <Text>TourDetail</Text>;
}
