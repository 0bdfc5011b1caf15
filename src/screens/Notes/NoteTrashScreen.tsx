import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  Button,
  ConfirmDialog,
  PlainHeader,
  RecordList,
  Screen,
} from '@/components';
import { TRASH_RETENTION_DAYS, type Note } from '@/domain/notes/content';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { deleteNotePermanently, selectTrashedNotes } from '@/redux/notes/notes';
import { formatCount } from '@/text/phrases';
import { TrashedNoteRow } from './components/TrashedNoteRow';

export function NoteTrashScreen() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const notes = useAppSelector(selectTrashedNotes);
  const [notesToDelete, setNotesToDelete] = useState<Note[]>([]);

  return (
    <Screen>
      <PlainHeader
        title="Trash"
        actions={
          notes.length > 0 && (
            <Button
              variant="text"
              label="Empty trash"
              onPress={() => setNotesToDelete(notes)}
            />
          )
        }
      />
      <RecordList
        isGrouped
        items={notes}
        getKey={note => note.id}
        renderItem={note => (
          <TrashedNoteRow
            note={note}
            now={now}
            onDelete={() => setNotesToDelete([note])}
          />
        )}
        emptyState={{
          icon: Trash,
          title: 'The trash is empty',
          message: `Deleted notes stay here for ${TRASH_RETENTION_DAYS} days.`,
        }}
      />
      {notesToDelete.length > 0 && (
        <ConfirmDialog
          title={`Delete ${formatCount(notesToDelete.length, 'note')} forever?`}
          message="The text, photos and version history can’t be brought back."
          confirmLabel="Delete"
          onConfirm={() => {
            notesToDelete.forEach(note =>
              dispatch(deleteNotePermanently(note)),
            );
            setNotesToDelete([]);
          }}
          onCancel={() => setNotesToDelete([])}
        />
      )}
    </Screen>
  );
}
