import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { Banner, RejectionNotice } from '@/components';
import { UnsavedChange } from '@/components/sync/UnsavedChange';
import { UsageWarning } from '@/components/UsageWarning';
import type { Note } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectFailedUpload } from '@/redux/images/images';
import { restoreNote } from '@/redux/notes/notes';
import { ConflictSheet } from './ConflictSheet';

export function NoteBanners({ note }: { note: Note }) {
  const dispatch = useAppDispatch();
  const conflictSheet = useDisclosure();
  const conflict = note.conflicts.at(-1);
  const failedUpload = useAppSelector(state =>
    selectFailedUpload(state, note.image_ids),
  );
  return (
    <>
      <RejectionNotice recordId={note.id} />
      {failedUpload && <UnsavedChange mutation={failedUpload} />}
      <UsageWarning name="notes" />
      {note.deleted_at && (
        <Banner
          tone="neutral"
          icon={Trash}
          title="This note is in the trash"
          message="Tap here, or edit it, to restore it."
          onPress={() => dispatch(restoreNote(note))}
        />
      )}
      {conflict && (
        <Banner
          icon={Split}
          title="There are two versions"
          message="Two edits couldn’t be combined. Choose what to keep."
          onPress={conflictSheet.open}
        />
      )}
      {conflict && conflictSheet.isOpen && (
        <ConflictSheet
          note={note}
          syncedConflict={conflict}
          onClose={conflictSheet.close}
        />
      )}
    </>
  );
}
