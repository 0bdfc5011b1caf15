import { shallowEqual } from 'react-redux';
import { applyDecisions, type ActionItem } from '@/domain/notes/actionItems';
import {
  joinNoteText,
  pickContent,
  type NoteContent,
} from '@/domain/notes/content';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectActionItemDecisions } from '@/redux/notes/noteReminders';

const DETECTION_DELAY_MS = 500;

/** Returns the offered and converted action items, which the server detects after each pause in typing. */
export function useActionItems(
  noteId: string,
  content: NoteContent,
): ActionItem[] {
  const {
    api,
    platform: { device },
  } = useServices();
  const now = useNow();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const decisions = useAppSelector(
    state => selectActionItemDecisions(state, noteId, now),
    shallowEqual,
  );
  const text = joinNoteText({
    ...content,
    checklist: content.checklist.filter(item => !item.is_done),
  }).trim();
  const suggestions = useDebouncedResult(
    isOnline && text ? text : null,
    DETECTION_DELAY_MS,
    () =>
      api.call('post', '/notes/action-items', {
        body: {
          note_id: noteId,
          content: pickContent(content),
          locale: device.locale,
          time_zone: device.getTimeZone(),
        },
      }),
  );
  return applyDecisions(suggestions ?? [], decisions);
}
