import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/collections';
import { createId } from '@/domain/ids';
import {
  isBlankContent,
  pickContent,
  type Note,
  type NoteContent,
} from '@/domain/notes/content';
import { toIsoInstant } from '@/domain/time';
import { buildRequest, type ApiRequest } from '@/services/api/requests';
import type { Schemas, User } from '@/services/api/types';
import { summarizeNote } from '@/text/notes';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { invitationSelectors } from '@/redux/invitations/invitations';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';

export const noteSelectors = createEntitySelectors('notes');
const pinSelectors = createEntitySelectors('note_pins');

const NO_NOTES: Note[] = [];

/** Each group has the latest edit or deletion first. */
const selectNotesByStatus = createSingleEntrySelector(
  [noteSelectors.selectCollection],
  createIncrementalGroupBy(
    (note: Note) => (note.deleted_at ? 'trashed' : 'active'),
    note => -Date.parse(note.deleted_at ?? note.updated_at),
  ),
);

export function selectActiveNotes(state: RootState): Note[] {
  return selectNotesByStatus(state).get('active') ?? NO_NOTES;
}

export function selectTrashedNotes(state: RootState): Note[] {
  return selectNotesByStatus(state).get('trashed') ?? NO_NOTES;
}

export const selectPinsByNoteId = createSelector(
  [pinSelectors.selectAll],
  pins => groupBy(pins, pin => pin.note_id),
);

const pinWrites = createEntityWrites({
  selectors: pinSelectors,
  path: '/note-pins',
  buildRecord: body => body,
  getLabel: () => 'Pinned note',
});

export function togglePin(noteId: string): AppThunk {
  return (dispatch, getState) => {
    const pins = selectPinsByNoteId(getState()).get(noteId);
    if (pins) {
      pins.forEach(pin => dispatch(pinWrites.deleteRecord(pin)));
    } else {
      dispatch(pinWrites.createRecord({ id: createId(), note_id: noteId }));
    }
  };
}

export function createNote(
  id: string,
  owner: Pick<User, 'id' | 'name'>,
  content: NoteContent,
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const record: Note = {
      id,
      ...content,
      version: 1,
      owner: { id: owner.id, name: owner.name },
      collaborators: [],
      conflicts: [],
      color: null,
      sorts_done_items_last: false,
      editor_id: owner.id,
      updated_at: toIsoInstant(platform.clock.now()),
      deleted_at: null,
    };
    dispatch(
      queueWrite({
        label: summarizeNote(content).title,
        request: buildRequest('post', '/notes', {
          body: { id, ...content, edited_at: record.updated_at },
        }),
        changes: [{ entity: 'notes', id, kind: 'create', record }],
      }),
    );
  };
}

/** Queues `request`, which changes `fields` of the note, or removes the note if `fields` is null. */
function queueNoteWrite(
  note: Note,
  request: ApiRequest,
  fields: Partial<Note> | null,
) {
  const target = { entity: 'notes', id: note.id } as const;
  return queueWrite({
    label: summarizeNote(note).title,
    request,
    changes: [
      fields
        ? { ...target, kind: 'update', fields }
        : { ...target, kind: 'delete' },
    ],
    // A rejection would block the later edits, which the server saves as a copy.
    ignoresMissing: true,
  });
}

export function updateNote(note: Note, body: Schemas['NoteUpdate']) {
  const request = buildRequest('patch', '/notes/{note_id}', {
    path: { note_id: note.id },
    body,
  });
  return queueNoteWrite(note, request, body);
}

export function moveNoteToTrash(note: Note): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const request = buildRequest('put', '/notes/{note_id}/trash', {
      path: { note_id: note.id },
    });
    dispatch(
      queueNoteWrite(note, request, {
        deleted_at: toIsoInstant(platform.clock.now()),
      }),
    );
  };
}

/** Moves the note to the trash if it is blank and nobody was invited to it. */
export function trashUnusedNote(noteId: string): AppThunk {
  return (dispatch, getState) => {
    const note = noteSelectors.selectById(getState(), noteId);
    const hasInvitation = invitationSelectors
      .selectAll(getState())
      .some(({ target_id }) => target_id === noteId);
    if (note && !note.deleted_at && isBlankContent(note) && !hasInvitation) {
      dispatch(moveNoteToTrash(note));
    }
  };
}

/** Also sends the content as an unchanged edit, which becomes a copy if the trash was emptied in the meantime. */
export function restoreNote(note: Note): AppThunk {
  return dispatch => {
    const path = { note_id: note.id };
    const content = pickContent(note);
    const requests = [
      buildRequest('delete', '/notes/{note_id}/trash', { path }),
      buildRequest('post', '/notes/{note_id}/edits', {
        path,
        body: { base: content, content },
      }),
    ];
    for (const request of requests) {
      dispatch(queueNoteWrite(note, request, { deleted_at: null }));
    }
  };
}

export function deleteNotePermanently(note: Note) {
  const request = buildRequest('delete', '/notes/{note_id}', {
    path: { note_id: note.id },
  });
  return queueNoteWrite(note, request, null);
}

export function closeConflict(note: Note, conflictId: string) {
  const request = buildRequest(
    'delete',
    '/notes/{note_id}/conflicts/{conflict_id}',
    {
      path: { note_id: note.id, conflict_id: conflictId },
    },
  );
  return queueNoteWrite(note, request, {
    conflicts: note.conflicts.filter(({ id }) => id !== conflictId),
  });
}

/** Revokes a collaborator's access, or leaves the note if `userId` is the signed-in user. */
export function removeCollaborator(note: Note, userId: string): AppThunk {
  return (dispatch, getState) => {
    const request = buildRequest(
      'delete',
      '/notes/{note_id}/collaborators/{user_id}',
      {
        path: { note_id: note.id, user_id: userId },
      },
    );
    const collaborators = note.collaborators.filter(({ id }) => id !== userId);
    const isLeaving = userId === getState().session.userId;
    dispatch(
      queueNoteWrite(note, request, isLeaving ? null : { collaborators }),
    );
  };
}
