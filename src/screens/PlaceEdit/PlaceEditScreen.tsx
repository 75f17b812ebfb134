import { Text } from 'react-native';

export function PlaceEditScreen() {
  return <Text>PlaceEdit</Text>;
}
