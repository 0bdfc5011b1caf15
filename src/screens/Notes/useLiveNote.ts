import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { joinNote, startAutosave } from '@/redux/notes/liveNotes';
import { noteSelectors } from '@/redux/notes/notes';

const EDITING_TIMEOUT_MS = 4000;
const LIVE_SAVE_DELAY_MS = 50;
const SOLO_SAVE_DELAY_MS = 1000;

export interface Presence {
  /** The other people who have the note open. */
  viewerIds: string[];
  /** The other person who edited within the last few seconds. */
  editorId: string | null;
}

/** Saves the note's edits, receives other people's, and returns who else is there. */
export function useLiveNote(noteId: string): Presence {
  const { store } = useServices();
  const userId = useUser().id;
  const isFocused = useIsFocused();
  const canJoin = useAppSelector(
    state =>
      isFocused &&
      state.connection.isOnline &&
      Boolean(noteSelectors.selectServerRecord(state, noteId)),
  );
  const [viewerIds, setViewerIds] = useState<string[]>([]);
  const [editorId, setEditorId] = useState<string | null>(null);
  const saveDelayMs =
    viewerIds.length > 0 ? LIVE_SAVE_DELAY_MS : SOLO_SAVE_DELAY_MS;

  useEffect(
    () => startAutosave(store, noteId, saveDelayMs),
    [store, noteId, saveDelayMs],
  );

  useEffect(() => {
    if (!canJoin) {
      return;
    }
    let editingTimer: ReturnType<typeof setTimeout> | undefined;
    return store.dispatch(
      joinNote(noteId, {
        onPresence: userIds =>
          setViewerIds(userIds.filter(id => id !== userId)),
        onEdit(id) {
          if (id !== userId) {
            setEditorId(id);
            clearTimeout(editingTimer);
            editingTimer = setTimeout(
              () => setEditorId(null),
              EDITING_TIMEOUT_MS,
            );
          }
        },
      }),
    );
  }, [store, noteId, userId, canJoin]);

  return { viewerIds, editorId };
}
