import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  Column,
  GroupedRow,
  IconButton,
  Row,
  showToast,
  SyncedRow,
} from '@/components';
import type { Note } from '@/domain/notes/content';
import { useAppDispatch } from '@/hooks/useStore';
import { restoreNote } from '@/redux/notes/notes';
import { formatTrashExpiry, summarizeNote } from '@/text/notes';

interface TrashedNoteRowProps {
  note: Note;
  now: number;
  onDelete(): void;
}

export function TrashedNoteRow({ note, now, onDelete }: TrashedNoteRowProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { title } = summarizeNote(note);

  function restoreWithToast(): void {
    dispatch(restoreNote(note));
    showToast('Restored to your notes');
  }

  return (
    <GroupedRow>
      <Row gap={8}>
        <Column flex={1} gap={0}>
          <SyncedRow
            recordId={note.id}
            title={title}
            subtitle={
              note.deleted_at && formatTrashExpiry(note.deleted_at, now)
            }
            onPress={() =>
              navigation.navigate('NoteDetail', { noteId: note.id })
            }
          />
        </Column>
        <IconButton
          variant="inset"
          icon={Undo2}
          label={`Restore ${title}`}
          onPress={restoreWithToast}
        />
        <IconButton
          variant="inset"
          icon={Trash}
          label={`Delete ${title} forever`}
          onPress={onDelete}
        />
      </Row>
    </GroupedRow>
  );
}
