import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  PlainHeader,
  RecordList,
  Row,
  Screen,
  showToast,
  Text,
  Touchable,
} from '@/components';
import { TRASH_RETENTION_DAYS, type Note } from '@/domain/notes/content';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteNotePermanently,
  restoreNote,
  selectTrashedNotes,
} from '@/redux/notes/notes';
import { formatTrashExpiry, summarizeNote } from '@/text/notes';
import { formatCount } from '@/text/phrases';

export function NoteTrashScreen({ navigation }: ScreenProps<'NoteTrash'>) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const notes = useAppSelector(selectTrashedNotes);
  const [notesToDelete, setNotesToDelete] = useState<Note[]>([]);

  function renderNote(note: Note) {
    const { title, preview } = summarizeNote(note);
    const expiry = note.deleted_at && formatTrashExpiry(note.deleted_at, now);
    return (
      <Card>
        <Touchable
          label={`${title}, ${expiry}`}
          onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
        >
          <Column gap={3}>
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            {preview ? (
              <Text color="muted" numberOfLines={2}>
                {preview}
              </Text>
            ) : null}
            <Text variant="caption" color="muted">
              {expiry}
            </Text>
          </Column>
        </Touchable>
        <Row gap={8} wraps>
          <Button
            grows
            isCompact
            variant="secondary"
            label="Restore"
            onPress={() => {
              dispatch(restoreNote(note));
              showToast('Restored to your notes');
            }}
          />
          <Button
            grows
            isCompact
            variant="danger"
            label="Delete forever"
            onPress={() => setNotesToDelete([note])}
          />
        </Row>
      </Card>
    );
  }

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
        items={notes}
        getKey={note => note.id}
        renderItem={renderNote}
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
