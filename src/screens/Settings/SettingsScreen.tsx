import { Text } from 'react-native';

export function SettingsScreen() {
  return <Text>Settings</Text>;
}
