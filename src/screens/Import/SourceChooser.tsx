import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import { ImportIllustration } from './ImportIllustration';
import { PasteSheet } from './PasteSheet';

interface SourceChooserProps {
  /** The cause for which the previous source was refused. */
  errorMessage: string | null;
  onScan: () => void;
  onPickFile: () => void;
  onPaste: (text: string) => void;
}

function Introduction() {
  return (
    <View style={styles.introduction}>
      <ImportIllustration />
      <Text role="heading" variant="title" align="center">
        Bring tours in
      </Text>
      <Text color={colors.textSecondary} align="center" style={styles.message}>
        From a friend, a backup or your GPS app. You’ll see a preview first.
      </Text>
    </View>
  );
}

export function SourceChooser({ errorMessage, onScan, onPickFile, onPaste }: SourceChooserProps) {
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);

  async function pasteFromClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    // A refused paste prompt also gives ''. The system's own Paste command needs no permission.
    if (text.trim() === '') setIsPasteSheetOpen(true);
    else onPaste(text);
  }

  return (
    <>
      {errorMessage === null ? (
        <Introduction />
      ) : (
        <Notice tone="danger" title="Nothing was imported" message={errorMessage} />
      )}
      <Card variant="list">
        <ListRow
          icon="qrcode-scan"
          title="Scan a QR code"
          subtitle="Shown on another phone"
          onPress={onScan}
        />
      </Card>
      <Card variant="list">
        <ListRow
          icon="file-document-outline"
          title="Choose a file"
          subtitle="An export or GPX tracks"
          onPress={onPickFile}
        />
      </Card>
      <Card variant="list">
        <ListRow
          icon="content-paste"
          title="Paste"
          subtitle="An export or a code’s text"
          onPress={() => void pasteFromClipboard()}
        />
      </Card>
      <PasteSheet
        isOpen={isPasteSheetOpen}
        onClose={() => setIsPasteSheetOpen(false)}
        onSubmit={onPaste}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  message: { maxWidth: 310 },
});
