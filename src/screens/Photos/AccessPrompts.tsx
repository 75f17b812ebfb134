import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useDevice } from '../../hooks/useDevice';
import { showSnackbar } from '../../stores/snackbarStore';
import { PromptCard } from './PromptCard';
import { useRefreshPhotos } from './usePhotoAccess';

/** Returns a handler that shows a system dialog, and then reads the library again. */
function useSystemDialog(showDialog: () => Promise<void>): () => void {
  const refreshPhotos = useRefreshPhotos();
  return () =>
    void showDialog().then(refreshPhotos, () =>
      showSnackbar('Couldn’t ask for your photos. You can allow them in your phone’s settings.'),
    );
}

export function AccessPrompt({ isBlocked }: { isBlocked: boolean }) {
  const { photoLibrary } = useDevice();
  const allowPhotos = useSystemDialog(
    isBlocked ? photoLibrary.openSettings : photoLibrary.requestAccess,
  );
  return (
    <PromptCard
      icon={isBlocked ? 'image-lock-outline' : 'image-multiple-outline'}
      title={isBlocked ? 'Photos are turned off' : 'See the photos you took here'}
      message={
        isBlocked
          ? 'Allow Wendlog to see them in your phone’s settings. They are never copied or uploaded.'
          : 'Wendlog finds them by time and place. They are never copied or uploaded.'
      }
    >
      <Button
        label="Allow photos"
        icon={isBlocked ? 'open-in-new' : undefined}
        isCompact
        onPress={allowPhotos}
      />
    </PromptCard>
  );
}

export function LimitedAccessNote() {
  const chooseMore = useSystemDialog(useDevice().photoLibrary.presentPicker);
  return (
    <Row style={styles.note}>
      <Text variant="metadata" style={styles.noteText}>
        From the photos you chose
      </Text>
      <TextLink label="Choose more" onPress={chooseMore} />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 2 },
  noteText: { flex: 1 },
});
