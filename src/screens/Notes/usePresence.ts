import { useSyncExternalStore } from 'react';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { NoteSession } from '@/redux/notes/NoteSession';

const EDITING_TIMEOUT_MS = 4000;

export interface Presence {
  /** The other people who have the note open. */
  viewerIds: string[];
  /** The other person who edited within the last few seconds. */
  editorId: string | undefined;
}

export function usePresence(session: NoteSession): Presence {
  const { subscribe } = session;
  const viewerIds = useSyncExternalStore(subscribe, () => session.viewerIds);
  const edit = useSyncExternalStore(subscribe, () => session.lastRemoteEdit);
  const expiredEdit = useDebouncedValue(edit, EDITING_TIMEOUT_MS);
  return {
    viewerIds,
    editorId: edit === expiredEdit ? undefined : edit?.editorId,
  };
}
