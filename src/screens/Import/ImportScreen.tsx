import { Text } from 'react-native';

export function ImportScreen() {
  return <Text>Import</Text>;
}
