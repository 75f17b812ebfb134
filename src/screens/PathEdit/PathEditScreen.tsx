import { Text } from 'react-native';

export function PathEditScreen() {
  return <Text>PathEdit</Text>;
}
