import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Palette from 'lucide-react-native/icons/palette';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet, showToast } from '@/components';
import { createId } from '@/domain/ids';
import type { Note } from '@/domain/notes/content';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { createNote } from '@/redux/notes/notes';
import type { NoteSession } from '@/redux/notes/NoteSession';
import { formatNoteAsText } from '@/text/notes';
import { trashNoteWithUndo } from '../trashNoteWithUndo';

interface NoteMenuProps {
  note: Note;
  session: NoteSession;
  onChooseColor(): void;
  onClose(): void;
}

export function NoteMenu({
  note,
  session,
  onChooseColor,
  onClose,
}: NoteMenuProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { shareSheet } = useServices().platform;
  const user = useUser();
  const { content } = session.document;
  const text = formatNoteAsText(content);
  return (
    <ActionSheet
      title="Note"
      onClose={onClose}
      actions={[
        { title: 'Colour', icon: Palette, run: onChooseColor },
        text !== '' && {
          title: 'Send as text',
          icon: Send,
          run: () => shareSheet.shareText(text),
        },
        {
          title: 'Make a copy',
          icon: Copy,
          run() {
            dispatch(createNote(createId(), user, content));
            showToast('A private copy is in your notes');
          },
        },
        {
          title: 'Version history',
          icon: Clock,
          run: () => navigation.navigate('NoteHistory', { noteId: note.id }),
        },
        note.owner.id === user.id &&
          !note.deleted_at && {
            title: 'Move to trash',
            subtitle:
              note.collaborators.length > 0
                ? 'For everyone it’s shared with'
                : undefined,
            icon: Trash,
            tone: 'danger',
            run() {
              dispatch(trashNoteWithUndo(note));
              navigation.goBack();
            },
          },
      ]}
    />
  );
}
