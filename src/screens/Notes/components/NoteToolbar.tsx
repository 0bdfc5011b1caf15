import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import { IconButton, Row } from '@/components';
import type { Note } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ImageOrigin } from '@/platform/images';
import { selectPinsByNoteId, togglePin } from '@/redux/notes/notes';
import type { NoteSession } from '@/redux/notes/NoteSession';
import { createStyles, RADII, SHADOWS } from '@/theme';
import { ColorSheet } from './ColorSheet';
import { NoteMenu } from './NoteMenu';

interface NoteToolbarProps {
  note: Note | undefined;
  session: NoteSession;
  isPicking: boolean;
  onAddItem(): void;
  onAddPhotos(origin: ImageOrigin): void;
}

export function NoteToolbar({
  note,
  session,
  isPicking,
  onAddItem,
  onAddPhotos,
}: NoteToolbarProps) {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(
    state => note !== undefined && selectPinsByNoteId(state).has(note.id),
  );
  const menu = useDisclosure();
  const colorSheet = useDisclosure();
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
      {note && menu.isOpen && (
        <NoteMenu
          note={note}
          session={session}
          onChooseColor={colorSheet.open}
          onClose={menu.close}
        />
      )}
      {note && colorSheet.isOpen && (
        <ColorSheet note={note} onClose={colorSheet.close} />
      )}
    </Row>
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
