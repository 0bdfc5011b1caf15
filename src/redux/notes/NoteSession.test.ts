import { fromByteArray, toByteArray } from 'base64-js';
import { decodeUpdate } from 'yjs';
import { createId } from '@/domain/ids';
import { NOTE_LIMITS, type Note } from '@/domain/notes/content';
import type { NoteDocument } from '@/domain/notes/NoteDocument';
import { toIsoInstant } from '@/domain/time';
import type { AppStore } from '@/app/store';
import type { ApiClient } from '@/services/api/ApiClient';
import { ACK_TIMEOUT_MS, type NoteEvent } from '@/services/realtime/NoteSocket';
import { openSocket } from '@/services/realtime/openSocket';
import {
  heldMutationsReleased,
  mutationDiscarded,
  mutationsUpdated,
  pageReceived,
} from '@/redux/cache/cacheSlice';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { createServerDocument } from '@/testing/notes';
import { buildNote } from '@/testing/records';
import { SimulatedInput } from '@/testing/SimulatedInput';
import { buildSyncPage, createTestStore, TEST_NOW } from '@/testing/store';
import { replaceNoteContent, selectQueuedEdits } from './noteEdits';
import { noteSelectors } from './notes';
import { NoteSession, SOLO_SEND_DELAY_MS } from './NoteSession';

jest.mock('@/services/realtime/openSocket');
jest.useFakeTimers();

const note = buildNote({ body: 'Bread', version: 1 });
let store: AppStore;
let session: NoteSession;
let stopSession: () => void;
let input: SimulatedInput;
let serverDocument: NoteDocument;
let sentUpdates: string[];
let receiveEvent: (event: NoteEvent) => void;

const listEdits = () => selectQueuedEdits(store.getState(), note.id);
const getShownBody = () => session.document.content.body;
const getCachedNote = () => noteSelectors.selectById(store.getState(), note.id);
const pauseTyping = () => jest.advanceTimersByTime(SOLO_SEND_DELAY_MS);
const setOnline = (isOnline: boolean) =>
  store.dispatch(connectionChanged({ isOnline }));
const pullNote = (fields: Partial<Note>) =>
  store.dispatch(
    pageReceived(buildSyncPage({ notes: [{ ...note, ...fields }] })),
  );

function acknowledgeJoin(version = 1) {
  const state = fromByteArray(serverDocument.encodeState());
  receiveEvent({ type: 'ack', version, state });
  input.renderText();
}

function acknowledgeEdit() {
  serverDocument.applyUpdate(toByteArray(sentUpdates.shift()!));
  receiveEvent({ type: 'ack', version: 2, state: null });
}

function receiveEdit(body: string) {
  const base = serverDocument.createSnapshot();
  serverDocument.writeContent({ body });
  const update = fromByteArray(serverDocument.encodeChanges(base));
  receiveEvent({ type: 'edit', update, version: 2, editor_id: createId() });
}

beforeEach(() => {
  sentUpdates = [];
  jest.mocked(openSocket).mockImplementation((_api, _path, listeners) => {
    receiveEvent = listeners.onEvent;
    return {
      send: ({ update }: { update?: string }) =>
        update && sentUpdates.push(update),
      close() {},
    };
  });
  store = createTestStore({ notes: [note] });
  serverDocument = createServerDocument(note);
  session = new NoteSession({ store, api: {} as ApiClient }, note.id);
  stopSession = session.start();
  input = new SimulatedInput(session);
});

afterEach(() => stopSession());

describe('before the first join', () => {
  test('offline typing amends one mutation, for the version merge', () => {
    setOnline(false);

    input.typeText(' and milk');

    expect(listEdits().map(({ edit }) => edit)).toMatchObject([
      {
        base: { body: 'Bread' },
        content: { body: 'Bread and milk' },
        operations: null,
        edited_at: toIsoInstant(TEST_NOW),
      },
    ]);
  });

  test('the editor shows a pulled change', () => {
    pullNote({ body: 'Rolls', version: 2 });

    expect(getShownBody()).toBe('Rolls');
  });

  test('typing becomes operations if the note has not changed', () => {
    input.typeText('s');

    acknowledgeJoin();
    pauseTyping();
    acknowledgeEdit();

    expect(serverDocument.content.body).toBe('Breads');
  });

  test('typing goes to the version merge if the note has changed', () => {
    input.typeText('s');
    serverDocument.writeContent({ body: 'Rolls' });

    acknowledgeJoin(2);
    pauseTyping();

    expect(listEdits()).toMatchObject([
      { status: 'pending', edit: { operations: null } },
    ]);
  });

  test('an edit that arrives before the state is applied after it', () => {
    const state = fromByteArray(serverDocument.encodeState());

    receiveEdit('Rye Bread');
    receiveEvent({ type: 'ack', version: 1, state });

    expect(getShownBody()).toBe('Rye Bread');
  });
});

describe('after a join', () => {
  beforeEach(() => acknowledgeJoin());

  test('another person’s edit is shown with the unsent keystrokes', () => {
    input.typeText(', milk');

    receiveEdit('Rye Bread');

    expect(getShownBody()).toBe('Rye Bread, milk');
  });

  test('an ack moves the edit from the queue to the cache', () => {
    input.typeText('s');
    pauseTyping();

    acknowledgeEdit();

    expect([listEdits(), getCachedNote()?.body]).toEqual([[], 'Breads']);
  });

  test('keystrokes typed before an ack stay queued', () => {
    input.typeText(',');
    pauseTyping();
    input.typeText(' milk');

    acknowledgeEdit();

    expect(listEdits().map(({ edit }) => edit)).toMatchObject([
      { base: { body: 'Bread,' }, content: { body: 'Bread, milk' } },
    ]);
  });

  test.each([1, 100])(
    '%i corrected letters reach the server in one update',
    count => {
      for (let index = 0; index < count; index++) {
        input.typeText('x');
        input.replaceBeforeCaret(1, 's');
      }
      pauseTyping();

      acknowledgeEdit();

      expect(serverDocument.content.body).toBe(`Bread${'s'.repeat(count)}`);
    },
  );

  test('a keystroke’s update does not repeat earlier deletions', () => {
    receiveEdit('read');
    input.renderText();

    input.typeText('y');
    pauseTyping();

    expect(decodeUpdate(toByteArray(sentUpdates[0]!)).ds.clients.size).toBe(0);
  });

  test('an edit without an ack is released for HTTP', () => {
    input.typeText('s');
    pauseTyping();

    jest.advanceTimersByTime(ACK_TIMEOUT_MS);

    expect(listEdits()).toMatchObject([{ status: 'pending' }]);
  });

  test('typing before and after a disconnection makes two mutations', () => {
    input.typeText(' mi');
    setOnline(false);

    input.typeText('lk');

    expect(listEdits().map(({ edit }) => edit)).toMatchObject([
      { is_live: true, content: { body: 'Bread mi' } },
      { is_live: false, base: { body: 'Bread mi' } },
    ]);
  });

  test('operations wait for the earlier ones in the queue', () => {
    setOnline(false);
    input.typeText(' mi');
    setOnline(true);
    acknowledgeJoin();

    input.typeText('lk');
    pauseTyping();

    expect(sentUpdates).toEqual([]);
  });

  test('a new document replaces the old one without repeating its text', () => {
    serverDocument = createServerDocument(note);

    acknowledgeJoin();

    expect([session.document.id, getShownBody()]).toEqual([
      serverDocument.id,
      'Bread',
    ]);
  });

  test('a conflict that is resolved offline is shown', () => {
    setOnline(false);

    store.dispatch(replaceNoteContent(note, { body: 'Rolls' }));

    expect(getShownBody()).toBe('Rolls');
  });

  test('a rejected edit leaves the editor when it is discarded', () => {
    input.typeText('s');
    store.dispatch(heldMutationsReleased());
    const { id } = listEdits()[0]!;
    store.dispatch(mutationsUpdated([{ id, status: 'rejected' }]));

    store.dispatch(mutationDiscarded(id));

    expect(getShownBody()).toBe('Bread');
  });

  test('typing leaves out another person’s edit that does not fit beside it', () => {
    input.typeText('s');
    receiveEdit('Bread'.padStart(NOTE_LIMITS.bodyLength));

    session.writeContent({ title: 'Shop' });

    expect(listEdits().at(-1)?.edit.content.body).toBe('Breads');
  });

  test('an ack adds the edit to the other version of a conflict', () => {
    const conflict = {
      ...note,
      body: 'Rolls',
      editor: null,
      edited_at: note.updated_at,
    };
    pullNote({ conflicts: [conflict] });
    input.typeText(', milk');
    pauseTyping();

    acknowledgeEdit();

    expect(getCachedNote()?.conflicts).toMatchObject([{ body: 'Rolls, milk' }]);
  });

  test('a slow pull does not undo a live edit', () => {
    receiveEdit('Rolls');

    pullNote({});

    expect(getShownBody()).toBe('Rolls');
  });

  test('an undo after the editor has closed is queued', () => {
    stopSession();

    session.writeContent({ body: 'Rolls' });

    expect(listEdits()).toMatchObject([{ status: 'pending' }]);
  });
});
