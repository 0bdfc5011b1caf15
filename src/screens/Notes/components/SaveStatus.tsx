import type { RootState } from '@/app/store';
import { Text } from '@/components';
import type { Note } from '@/domain/notes/content';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import {
  selectIsMutationWaiting,
  selectUnsentMutation,
} from '@/redux/sync/writeQueue';
import { describeSharing, formatEditTime } from '@/text/notes';
import { joinDetails } from '@/text/phrases';

export function SaveStatus({ note }: { note: Note | undefined }) {
  const now = useNow();
  const userId = useUser().id;
  const problem = useAppSelector(
    state => note && selectSaveProblem(state, note.id),
  );
  return (
    <Text variant="caption" color="muted">
      {note
        ? joinDetails(
            problem ?? `Saved ${formatEditTime(note.updated_at, now)}`,
            describeSharing(note, userId),
          )
        : 'Saves as you type'}
    </Text>
  );
}

function selectSaveProblem(state: RootState, noteId: string): string | null {
  const mutation = selectUnsentMutation(state, noteId);
  if (!mutation || !selectIsMutationWaiting(state, mutation.id)) {
    return null;
  }
  return mutation.status === 'rejected' || state.connection.hasStorageFailed
    ? 'Not saved'
    : 'Saved on this phone, waiting to sync';
}
