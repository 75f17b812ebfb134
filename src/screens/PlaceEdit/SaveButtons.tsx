import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import type { PlaceEditorState } from './usePlaceEditor';

export function SaveButtons({ editor, isNew }: { editor: PlaceEditorState; isNew: boolean }) {
  return (
    <Row gap={10} style={styles.row}>
      {isNew && (
        <Button
          label="Save and add next"
          variant="secondary"
          style={styles.nextButton}
          onPress={editor.saveAndAddNext}
        />
      )}
      <Button
        label={editor.isAwaitingNext ? 'Done' : 'Save'}
        isLoading={editor.isSaving}
        style={styles.saveButton}
        onPress={editor.saveAndClose}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  nextButton: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
});
