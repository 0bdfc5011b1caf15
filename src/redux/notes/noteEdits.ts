import type { AppThunk, RootState } from '@/app/store';
import { rebaseConflict } from '@/domain/notes/conflicts';
import {
  pickContent,
  type Note,
  type NoteContent,
} from '@/domain/notes/content';
import { toIsoInstant } from '@/domain/time';
import {
  mutationRemoved,
  recordReceived,
  writeHeld,
} from '@/redux/cache/cacheSlice';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import { queueWrite } from '@/redux/sync/writeQueue';
import type { Write } from '@/redux/sync/writes';
import type { Schemas } from '@/services/api/types';
import { summarizeNote } from '@/text/notes';
import { closeConflict, noteSelectors } from './notes';

type NoteEdit = Schemas['NoteEdit'];

function getEditUrl(noteId: string): string {
  return `/notes/${noteId}/edits`;
}

/** Returns the note's edits that are in the write queue, oldest first. Only the last can be held. */
export function selectQueuedEdits(state: RootState, noteId: string) {
  return state.cache.mutations.flatMap(({ id, status, writes }) =>
    writes
      .filter(({ request }) => request.url === getEditUrl(noteId))
      .map(({ request }) => ({ id, status, edit: request.body as NoteEdit })),
  );
}

/** Other people's changes to the remaining fields stay visible while an edit is queued. */
function getEditedFields({ base, content, edited_at }: NoteEdit) {
  return {
    ...pickChangedFields(base, content),
    updated_at: edited_at!,
    deleted_at: null,
  };
}

function buildEditWrite(noteId: string, edit: NoteEdit, now: number): Write {
  const body = { ...edit, edited_at: toIsoInstant(now) };
  const fields = getEditedFields(body);
  return {
    label: summarizeNote(edit.content).title,
    request: { method: 'post', url: getEditUrl(noteId), body },
    changes: [{ entity: 'notes', id: noteId, kind: 'update', fields }],
  };
}

/** Adds or replaces a mutation that is stored on the device but not sent. */
export function holdEdit(id: string, noteId: string, edit: NoteEdit): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const write = buildEditWrite(noteId, edit, platform.clock.now());
    dispatch(writeHeld({ id, write }));
  };
}

/** Moves the held edit, which the server has stored as `version`, from the queue to the cache. */
export function confirmHeldEdit(noteId: string, version: number): AppThunk {
  return (dispatch, getState) => {
    const note = noteSelectors.selectServerRecord(getState(), noteId);
    const { id, edit } = selectQueuedEdits(getState(), noteId).at(-1)!;
    if (note && note.version < version) {
      const editedNote = { ...note, ...getEditedFields(edit), version };
      const conflicts = note.conflicts.map(conflict =>
        rebaseConflict(conflict, note, editedNote),
      );
      const record = { ...editedNote, conflicts };
      dispatch(recordReceived({ entity: 'notes', record }));
    }
    dispatch(mutationRemoved(id));
  };
}

/** Replaces `fields` in an edit of its own, and keeps the replaced content in the history. */
export function replaceNoteContent(
  note: Note,
  fields: Partial<NoteContent>,
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const base = pickContent(note);
    const edit = { base, content: { ...base, ...fields }, saves_version: true };
    dispatch(queueWrite(buildEditWrite(note.id, edit, platform.clock.now())));
  };
}

export function resolveConflict(
  note: Note,
  conflictId: string,
  { title, body }: Pick<NoteContent, 'title' | 'body'>,
): AppThunk {
  return dispatch => {
    if (title !== note.title || body !== note.body) {
      dispatch(replaceNoteContent(note, { title, body }));
    }
    dispatch(closeConflict(note, conflictId));
  };
}
