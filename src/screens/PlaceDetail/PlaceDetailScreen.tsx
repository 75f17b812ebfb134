import { Text } from 'react-native';

export function PlaceDetailScreen() {
  return <Text>PlaceDetail</Text>;
}
