import type { AppStore } from '@/app/store';
import { createId } from '@/domain/ids';
import type { Invitation } from '@/domain/invitations';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import { sendMutations } from '@/redux/sync/batches';
import { selectMutations } from '@/redux/sync/writeQueue';
import type { ApiClient } from '@/services/api/ApiClient';
import { buildNote } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import {
  restoreNote,
  selectTrashedNotes,
  trashUnusedNote,
  updateNote,
} from './notes';

const note = buildNote({ body: 'Bread' });
let store: AppStore;

async function listSentRequests() {
  const sendRequest = jest.fn().mockResolvedValue({ results: [] });
  const api = { sendRequest } as unknown as ApiClient;
  await sendMutations(api, selectMutations(store.getState()));
  return sendRequest.mock.calls[0][0].body.mutations[0].requests;
}

beforeEach(() => {
  store = createTestStore({ notes: [note] });
});

test('a color change is skipped if the note is gone', async () => {
  store.dispatch(updateNote(note, { color: 'green' }));

  expect(await listSentRequests()).toMatchObject([{ ignores_missing: true }]);
});

test('a restore carries the content, for a copy if the note is gone', async () => {
  store.dispatch(restoreNote(note));

  expect(await listSentRequests()).toMatchObject([
    { url: `/notes/${note.id}/trash`, ignores_missing: true },
    { url: `/notes/${note.id}/edits`, body: { content: { body: 'Bread' } } },
  ]);
});

describe('a blank new note', () => {
  const blankNote = buildNote(EMPTY_CONTENT);

  test('goes to the trash', () => {
    store = createTestStore({ notes: [blankNote] });

    store.dispatch(trashUnusedNote(blankNote.id));

    expect(selectTrashedNotes(store.getState())).toHaveLength(1);
  });

  test('stays once someone is invited', () => {
    const invitation = {
      id: createId(),
      target_id: blankNote.id,
    } as Invitation;
    store = createTestStore({ notes: [blankNote], invitations: [invitation] });

    store.dispatch(trashUnusedNote(blankNote.id));

    expect(selectTrashedNotes(store.getState())).toEqual([]);
  });
});
