import { NoteSocket } from '@/services/realtime/NoteSocket';
import { heldMutationsReleased } from '@/redux/cache/cacheSlice';
import { receiveNote, selectEditWrites } from './noteEdits';
import type { AppStore, AppThunk } from '@/app/store';

interface LiveNoteListeners {
  onPresence(userIds: string[]): void;
  onEdit(editorId: string | null): void;
}

/** Receives the note's edits over its WebSocket until the returned function is called. */
export function joinNote(
  noteId: string,
  listeners: LiveNoteListeners,
): AppThunk<() => void> {
  return (dispatch, _getState, { api }) => {
    const socket = new NoteSocket(api, noteId, {
      onJoin: note => dispatch(receiveNote(note)),
      onEdit(note) {
        dispatch(receiveNote(note));
        listeners.onEdit(note.editor_id);
      },
      onPresence: listeners.onPresence,
    });
    return () => socket.close();
  };
}

/**
 * Releases the note's held edit `delayMs` after it can be sent: when the phone is online and no earlier edit
 * is unsent. The returned function stops that and releases what is left.
 */
export function startAutosave(
  store: AppStore,
  noteId: string,
  delayMs: number,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listStatuses = () =>
    selectEditWrites(store.getState(), noteId).map(write => write.status);

  function releaseEdit(): void {
    clearTimeout(timer);
    timer = undefined;
    if (listStatuses().includes('held')) {
      store.dispatch(heldMutationsReleased());
    }
  }

  const unsubscribe = store.subscribe(() => {
    const isNextEditHeld =
      listStatuses().find(status => status !== 'sent') === 'held';
    if (isNextEditHeld && store.getState().connection.isOnline) {
      timer ??= setTimeout(releaseEdit, delayMs);
    }
  });
  return () => {
    unsubscribe();
    releaseEdit();
  };
}
