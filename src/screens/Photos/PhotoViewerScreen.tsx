import { Text } from 'react-native';

export function PhotoViewerScreen() {
  return <Text>PhotoViewer</Text>;
}
