import { listQueuedWrites } from '@/testing/store';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import type { PlatformServices } from '@/platform';
import { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import { buildReply, CARD } from '@/testing/assistant';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { createTestPlatform } from '@/testing/platform';
import { TEST_USER } from '@/testing/records';
import {
  confirmCard,
  selectOpenCard,
  sendMessage,
  textTyped,
} from './assistant';
import { createNote } from '@/redux/notes/notes';
import { Services } from '@/app/services';
import { signOut } from '@/redux/account/session';
import type { AppStore } from '@/app/store';

const sendRequest = jest.spyOn(ApiClient.prototype, 'sendRequest');
let platform: PlatformServices;
let store: AppStore;

const readStoredConversations = () =>
  platform.storage.readEntries('conversation:');
const confirmNote = () =>
  store.dispatch(
    confirmCard(CARD.id, createNote(CARD.id, TEST_USER, EMPTY_CONTENT)),
  );

async function restartProcess() {
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  store = new Services(platform).store;
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  disableWebSockets();
  sendRequest.mockReset().mockRejectedValue(new ApiError(null));
  platform = createTestPlatform();
  await restartProcess();
  sendRequest.mockResolvedValueOnce(buildReply({ cards: [CARD] }));
  await store.dispatch(sendMessage('note: gate code'));
});

test('an open card and unsent text survive a restart', async () => {
  store.dispatch(textTyped('call it'));

  await restartProcess();

  expect(selectOpenCard(store.getState())).toEqual(CARD);
  expect(store.getState().assistant.typedText).toBe('call it');
});

test('a message without a reply returns to the text field', async () => {
  sendRequest.mockReturnValueOnce(new Promise(() => {}));
  store.dispatch(sendMessage('buy milk'));

  await restartProcess();

  expect(store.getState().assistant).toMatchObject({
    turns: [{ message: 'note: gate code' }],
    typedText: 'buy milk',
  });
});

test('confirming a restored card twice queues one write', async () => {
  await restartProcess();

  confirmNote();
  confirmNote();

  expect(listQueuedWrites(store)).toHaveLength(1);
});

test('a card is closed if its write was stored and its status was not', async () => {
  const outdatedEntries = await readStoredConversations();
  confirmNote();
  await platform.storage.writeEntries(outdatedEntries);
  await restartProcess();

  confirmNote();

  expect(listQueuedWrites(store)).toHaveLength(1);
});

test('sign-out deletes the conversation from memory and storage', async () => {
  await store.dispatch(signOut());

  expect(store.getState().assistant.turns).toEqual([]);
  expect(await readStoredConversations()).toEqual([]);
});

test('another account starts without the conversation', async () => {
  platform.credentialStore.readCredentials = async () => ({
    userId: 'jonas',
    token: 'token',
  });

  await restartProcess();

  expect(store.getState().assistant.turns).toEqual([]);
});

test('a corrupt conversation does not prevent the start', async () => {
  const entries = await readStoredConversations();
  await platform.storage.writeEntries(entries.map(([key]) => [key, '{"tur']));

  await restartProcess();

  expect(store.getState().session.userId).toBe(TEST_USER.id);
});

test('a conversation of version 1 keeps its cards and drops its answers', async () => {
  const turns = [
    { id: 'card', message: 'note', reply: buildReply({ cards: [CARD] }) },
    {
      id: 'query',
      message: 'spending',
      reply: {
        ...buildReply(),
        queries: [{ kind: 'spending', space_id: 'a' }],
      },
    },
  ];
  await jest.advanceTimersByTimeAsync(0);
  await platform.storage.deleteEntries('conversation:');
  await platform.storage.writeEntries([
    [
      `conversation:${TEST_USER.id}:v1`,
      JSON.stringify({ turns, cardStatuses: {}, typedText: '' }),
    ],
  ]);

  await restartProcess();

  expect(store.getState().assistant.turns).toEqual([turns[0]]);
});
