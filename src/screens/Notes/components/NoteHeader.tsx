import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Chip, Column, IconButton, Row } from '@/components';
import type { Note } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import { findMemberName } from '@/text/notes';
import { GAP, GUTTER } from '@/theme';
import type { Presence } from '../usePresence';
import { SharingSheet } from './SharingSheet';

export function NoteHeader({
  note,
  presence,
}: {
  note: Note | undefined;
  presence: Presence;
}) {
  const sharingSheet = useDisclosure();
  return (
    <Row style={[styles.header, { paddingTop: useSafeAreaInsets().top + GAP }]}>
      <BackButton />
      <Column role="status" flex={1} align="flex-end">
        {note && <PresenceChip note={note} {...presence} />}
      </Column>
      <IconButton
        icon={UserPlus}
        label="Share"
        disabled={!note || Boolean(note.deleted_at)}
        onPress={sharingSheet.open}
      />
      {note && sharingSheet.isOpen && (
        <SharingSheet
          note={note}
          viewerIds={presence.viewerIds}
          onClose={sharingSheet.close}
        />
      )}
    </Row>
  );
}

function PresenceChip({
  note,
  viewerIds,
  editorId,
}: Presence & { note: Note }) {
  const [firstViewerId] = viewerIds;
  if (editorId) {
    return (
      <Chip
        tone="purple"
        icon={Pencil}
        label={`${findMemberName(note, editorId)} is editing`}
      />
    );
  }
  if (!firstViewerId) {
    return null;
  }
  const label =
    viewerIds.length > 1
      ? `${viewerIds.length} others are here`
      : `${findMemberName(note, firstViewerId)} is here`;
  return <Chip tone="purple" icon={Eye} label={label} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
