import { Text } from 'react-native';

export function DiaryEditScreen() {
  return <Text>DiaryEdit</Text>;
}
