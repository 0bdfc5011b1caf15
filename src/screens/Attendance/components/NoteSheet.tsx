import { useState } from 'react';
import { Sheet, TextField } from '@/components';

const MAX_NOTE_LENGTH = 2000;

interface NoteSheetProps {
  note: string | null;
  /** Closing the sheet in any way saves an edited text. */
  onSave(note: string | null): void;
  onClose(): void;
}

export function NoteSheet({ note, onSave, onClose }: NoteSheetProps) {
  // Until it is edited, the field follows `note`, which another device can change.
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? note ?? '';

  function closeSheet(): void {
    const newNote = text.trim() || null;
    if (newNote !== note) {
      onSave(newNote);
    }
    onClose();
  }

  return (
    <Sheet
      hasDoneButton
      title="Your note"
      message="Only you can see it."
      onClose={closeSheet}
    >
      <TextField
        autoFocus
        hidesLabel
        multiline
        label="Note"
        variant="body"
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setEditedText}
      />
    </Sheet>
  );
}
