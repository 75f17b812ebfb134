import { useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';

interface PasteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (text: string) => void;
}

/** Takes the text by hand when the clipboard is empty or may not be read. */
export function PasteSheet({ isOpen, onClose, onSubmit }: PasteSheetProps) {
  const [text, setText] = useState('');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Paste"
      subtitle="Wendlog found no text on the clipboard. Copy it, then paste it here."
      footer={
        <Button label="Preview" isDisabled={text.trim() === ''} onPress={() => onSubmit(text)} />
      }
    >
      <TextField
        label="Export or QR code text"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
