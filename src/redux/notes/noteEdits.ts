// Typing amends one held write of the write queue, which stores it on the device after every keystroke.
// `startAutosave` releases it when the previous edit has been acknowledged. A released write never changes,
// because the server may already have applied it under its mutation id.
import { createId } from '@/domain/ids';
import {
  NOTE_LIMITS,
  pickContent,
  type Note,
  type NoteContent,
} from '@/domain/notes/content';
import { rebaseKeystrokes } from '@/domain/notes/textChanges';
import { toIsoInstant } from '@/domain/time';
import type { Schemas } from '@/services/api/types';
import { recordReceived, writeHeld } from '@/redux/cache/cacheSlice';
import type { Write } from '@/redux/sync/writes';
import { summarizeNote } from '@/text/notes';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import { noteSelectors } from './notes';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';

type NoteEdit = Schemas['NoteEdit'];

export function getEditUrl(noteId: string): string {
  return `/notes/${noteId}/edits`;
}

/** Returns the note's edits that are in the write queue, oldest first. Only the last can be held. */
export function selectEditWrites(state: RootState, noteId: string) {
  return state.cache.mutations.flatMap(({ id, status, writes }) =>
    writes
      .filter(write => write.request.url === getEditUrl(noteId))
      .map(write => ({ ...write, id, status })),
  );
}

function buildEditWrite(noteId: string, edit: NoteEdit, now: number): Write {
  // Other people's changes to the remaining fields stay visible while this write is queued.
  const fields = {
    ...pickChangedFields(edit.base, edit.content),
    updated_at: toIsoInstant(now),
    deleted_at: null,
  };
  return {
    label: summarizeNote(edit.content).title,
    request: {
      method: 'post',
      url: getEditUrl(noteId),
      body: { ...edit, edited_at: fields.updated_at },
    },
    changes: [{ entity: 'notes', id: noteId, kind: 'update', fields }],
  };
}

/** Applies typing to the note's held edit. `startAutosave` must be running for the note. */
export function editNote(
  noteId: string,
  fields: Partial<NoteContent>,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const note = noteSelectors.selectById(getState(), noteId);
    if (!note) {
      return;
    }
    const heldWrite = selectEditWrites(getState(), noteId).find(
      write => write.status === 'held',
    );
    const heldEdit = heldWrite?.request.body as NoteEdit | undefined;
    const edit = {
      base: {
        ...pickContent(note),
        ...(heldEdit && pickChangedFields(heldEdit.content, heldEdit.base)),
      },
      content: { ...pickContent(note), ...fields },
    };
    const write = buildEditWrite(noteId, edit, platform.clock.now());
    dispatch(writeHeld({ id: heldWrite?.id ?? createId(), write }));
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

/** Stores a note from the WebSocket, and moves unsent keystrokes onto its body so that both are shown. */
export function receiveNote(note: Note): AppThunk {
  return (dispatch, getState, { platform }) => {
    const cachedNote = noteSelectors.selectById(getState(), note.id);
    if (!cachedNote || cachedNote.version > note.version) {
      return;
    }
    dispatch(recordReceived({ entity: 'notes', record: note }));
    const [oldestWrite] = selectEditWrites(getState(), note.id);
    if (oldestWrite?.status !== 'held') {
      return;
    }
    const { base, content } = oldestWrite.request.body as NoteEdit;
    const body = rebaseKeystrokes(base.body, content.body, note.body);
    if (body !== null && body.length <= NOTE_LIMITS.bodyLength) {
      const edit = {
        base: { ...base, body: note.body },
        content: { ...content, body },
      };
      dispatch(
        writeHeld({
          write: buildEditWrite(note.id, edit, platform.clock.now()),
          id: oldestWrite.id,
        }),
      );
    }
  };
}
