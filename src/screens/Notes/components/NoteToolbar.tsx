import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Clock from 'lucide-react-native/icons/clock';
import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet, IconButton, Row, showToast } from '@/components';
import { createId } from '@/domain/ids';
import { pickContent, type Note } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ImageOrigin } from '@/platform/images';
import { editNote } from '@/redux/notes/noteEdits';
import { createNote, selectPinsByNoteId, togglePin } from '@/redux/notes/notes';
import { createStyles, RADII, SHADOWS } from '@/theme';
import { trashNoteWithUndo } from '../trashNoteWithUndo';

interface NoteToolbarProps {
  note: Note | undefined;
  isPicking: boolean;
  onAddItem(): void;
  onAddPhotos(origin: ImageOrigin): void;
}

export function NoteToolbar({
  note,
  isPicking,
  onAddItem,
  onAddPhotos,
}: NoteToolbarProps) {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(
    state => note !== undefined && selectPinsByNoteId(state).has(note.id),
  );
  const menu = useDisclosure();
  return (
    <Row justify="space-between" gap={0} style={useStyles().toolbar}>
      <IconButton
        variant="plain"
        icon={ListChecks}
        label="Add checklist item"
        onPress={onAddItem}
      />
      <IconButton
        variant="plain"
        icon={Camera}
        label="Take a photo"
        disabled={isPicking}
        onPress={() => onAddPhotos('camera')}
      />
      <IconButton
        variant="plain"
        icon={Image}
        label="Choose from photos"
        disabled={isPicking}
        onPress={() => onAddPhotos('library')}
      />
      <IconButton
        variant={isPinned ? 'filled' : 'plain'}
        icon={Pin}
        label={isPinned ? 'Unpin' : 'Pin'}
        disabled={!note}
        onPress={() => note && dispatch(togglePin(note.id))}
      />
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label="More"
        disabled={!note}
        onPress={menu.open}
      />
      {note && menu.isOpen && <NoteMenu note={note} onClose={menu.close} />}
    </Row>
  );
}

function NoteMenu({ note, onClose }: { note: Note; onClose(): void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useUser();
  return (
    <ActionSheet
      title="Note"
      onClose={onClose}
      actions={[
        {
          title: 'Version history',
          icon: Clock,
          run: () => navigation.navigate('NoteHistory', { noteId: note.id }),
        },
        note.checklist.some(item => item.is_done) && {
          title: 'Uncheck all items',
          icon: RotateCcw,
          run: () =>
            dispatch(
              editNote(note.id, {
                checklist: note.checklist.map(item => ({
                  ...item,
                  is_done: false,
                })),
              }),
            ),
        },
        {
          title: 'Make a copy',
          icon: Copy,
          run() {
            dispatch(createNote(createId(), user, pickContent(note)));
            showToast('A private copy is in your notes');
          },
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

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    paddingHorizontal: 18,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
