import { createId } from '@/domain/ids';
import { EMPTY_CONTENT, type Note } from '@/domain/notes/content';
import { toIsoInstant } from '@/domain/time';
import { openSocket } from '@/services/realtime/openSocket';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { buildSyncPage, createTestStore, TEST_NOW } from '@/testing/store';
import { joinNote, startAutosave } from './liveNotes';
import { editNote, selectEditWrites } from './noteEdits';
import { noteSelectors } from './notes';
import type { AppStore, ThunkServices } from '@/app/store';

jest.mock('@/services/realtime/openSocket');
jest.useFakeTimers();

const SAVE_DELAY_MS = 50;
const note: Note = {
  ...EMPTY_CONTENT,
  id: createId(),
  body: 'Bread',
  version: 1,
  owner: { id: createId(), name: 'Maya' },
  collaborators: [],
  conflicts: [],
  editor_id: null,
  updated_at: '2027-01-08T08:00:00Z',
  deleted_at: null,
};
let store: AppStore;
let receiveEvent: (event: { type: string; [field: string]: unknown }) => void;

const listWrites = () => selectEditWrites(store.getState(), note.id);
const getShownNote = () => noteSelectors.selectById(store.getState(), note.id);

function typeText(text: string) {
  for (const character of text) {
    store.dispatch(
      editNote(note.id, { body: getShownNote()!.body + character }),
    );
    jest.advanceTimersByTime(SAVE_DELAY_MS);
  }
}

beforeEach(() => {
  store = createTestStore({ notes: [note] });
  jest.mocked(openSocket).mockImplementation((_api, _path, listeners) => {
    receiveEvent = listeners.onEvent;
    return { send() {}, close() {} };
  });
  joinNote(note.id, { onPresence() {}, onEdit() {} })(
    store.dispatch,
    store.getState,
    {} as ThunkServices,
  );
  receiveEvent({ type: 'ack', mutation_id: null, note });
  startAutosave(store, note.id, SAVE_DELAY_MS);
});

test('offline typing amends one write', () => {
  store.dispatch(connectionChanged({ isOnline: false }));

  typeText(' and milk');

  expect(listWrites().map(write => write.request.body)).toMatchObject([
    { base: { body: 'Bread' }, content: { body: 'Bread and milk' } },
  ]);
});

test('an edit carries the time at which it was typed', () => {
  typeText('!');

  expect(listWrites()[0]!.request.body).toMatchObject({
    edited_at: toIsoInstant(TEST_NOW),
  });
});

test('the held write is released on reconnection', () => {
  store.dispatch(connectionChanged({ isOnline: false }));
  typeText('!');

  store.dispatch(connectionChanged({ isOnline: true }));
  jest.advanceTimersByTime(SAVE_DELAY_MS);

  expect(listWrites()).toMatchObject([{ status: 'pending' }]);
});

test('text typed during an unacknowledged edit has that edit as its base', () => {
  typeText(', milk');

  expect(listWrites().map(write => write.request.body)).toMatchObject([
    { base: { body: 'Bread' }, content: { body: 'Bread,' } },
    { base: { body: 'Bread,' }, content: { body: 'Bread, milk' } },
  ]);
});

test('another person’s change of the title shows during typing in the body', () => {
  typeText(', mi');

  receiveEvent({ type: 'edit', note: { ...note, title: 'Shop', version: 2 } });
  typeText('lk');

  expect(getShownNote()).toMatchObject({ title: 'Shop', body: 'Bread, milk' });
});

test('a slow pull does not undo a live edit', () => {
  receiveEvent({ type: 'edit', note: { ...note, body: 'Rolls', version: 2 } });

  store.dispatch(pageReceived(buildSyncPage({ notes: [note] })));

  expect(getShownNote()?.body).toBe('Rolls');
});

test('a late live edit does not bring back a revoked note', () => {
  const changes = { notes: { records: [], deleted_ids: [note.id] } };
  store.dispatch(pageReceived(buildSyncPage({}, { changes })));

  receiveEvent({ type: 'edit', note: { ...note, version: 2 } });

  expect(getShownNote()).toBeUndefined();
});
