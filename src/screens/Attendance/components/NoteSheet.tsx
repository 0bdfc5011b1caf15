import { useState } from 'react';
import { Sheet, TextField } from '@/components';

const MAX_NOTE_LENGTH = 2000;

interface NoteSheetProps {
  note: string | null;
  /** Closing the sheet in any way saves the text. */
  onClose(note: string | null): void;
}

export function NoteSheet({ note, onClose }: NoteSheetProps) {
  const [text, setText] = useState(note ?? '');
  return (
    <Sheet
      hasDoneButton
      title="Your note"
      message="Only you can see it."
      onClose={() => onClose(text.trim() || null)}
    >
      <TextField
        autoFocus
        hidesLabel
        multiline
        label="Note"
        variant="body"
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
