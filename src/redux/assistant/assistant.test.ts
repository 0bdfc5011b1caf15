import { createId } from '@/domain/ids';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import { ApiError } from '@/services/api/ApiError';
import { buildReply, CARD } from '@/testing/assistant';
import { TEST_NOW, listQueuedWrites } from '@/testing/store';
import {
  cardDismissed,
  cardSaved,
  confirmCard,
  conversationDeleted,
  MAX_TURN_COUNT,
  selectCardStatus,
  sendMessage,
  textTyped,
  type AssistantReply,
} from './assistant';
import { createNote } from '@/redux/notes/notes';
import { createStore, type AppStore, type ThunkServices } from '@/app/store';

const callApi = jest.fn();
let store: AppStore;

function exchangeMessage(replyFields?: Partial<AssistantReply>) {
  callApi.mockResolvedValueOnce(buildReply(replyFields));
  return store.dispatch(sendMessage('note: gate code'));
}

function getLastRequestBody() {
  return callApi.mock.lastCall[2].body;
}

beforeEach(() => {
  callApi.mockReset();
  store = createStore({
    api: { call: callApi },
    platform: {
      clock: { now: () => TEST_NOW },
      device: { locale: 'en-GB', getTimeZone: () => 'Europe/London' },
    },
  } as unknown as ThunkServices);
});

test('confirming twice queues one write', async () => {
  await exchangeMessage({ cards: [CARD] });
  const createRecord = createNote(
    CARD.id,
    { id: createId(), name: 'Maya' },
    EMPTY_CONTENT,
  );

  store.dispatch(confirmCard(CARD.id, createRecord));
  store.dispatch(confirmCard(CARD.id, createRecord));

  expect(listQueuedWrites(store)).toHaveLength(1);
});

test('the latest card that is still open is sent with a message', async () => {
  const laterCard = { ...CARD, id: createId() };
  await exchangeMessage({ cards: [CARD, laterCard] });
  store.dispatch(cardDismissed(laterCard.id));

  await exchangeMessage();

  expect(getLastRequestBody().open_card).toEqual(CARD);
});

test('an amended card replaces the earlier one', async () => {
  const amendedCard = { ...CARD, title: 'Door code' };
  await exchangeMessage({ cards: [CARD] });

  await exchangeMessage({ cards: [amendedCard] });

  expect(
    store.getState().assistant.turns.map(turn => turn.reply?.cards),
  ).toEqual([[], [amendedCard]]);
});

test('a reply can dismiss the open card', async () => {
  await exchangeMessage({ cards: [CARD] });

  await exchangeMessage({ dismissed_card_id: CARD.id });

  expect(selectCardStatus(store.getState(), CARD.id)).toBe('dismissed');
});

test('a failure keeps the message and the text typed meanwhile', async () => {
  callApi.mockRejectedValueOnce(new ApiError(null));

  const request = store.dispatch(sendMessage('buy milk'));
  store.dispatch(textTyped('and eggs'));
  await request;

  expect(store.getState().assistant).toMatchObject({
    turns: [],
    typedText: 'buy milk and eggs',
    errorCode: 'network_error',
  });
});

test('a reply that arrives after the conversation was deleted is ignored', async () => {
  const emptyState = store.getState().assistant;
  await exchangeMessage({ cards: [CARD] });

  const request = exchangeMessage();
  store.dispatch(conversationDeleted());
  await request;

  expect(store.getState().assistant).toEqual(emptyState);
});

test('the conversation is limited to MAX_TURN_COUNT turns', async () => {
  for (let index = 0; index <= MAX_TURN_COUNT; index++) {
    await exchangeMessage();
  }

  expect(store.getState().assistant.turns).toHaveLength(MAX_TURN_COUNT);
});

test('an earlier card is not sent as open once a later one is closed', async () => {
  await exchangeMessage({ cards: [{ ...CARD, id: createId() }] });
  await exchangeMessage({ cards: [CARD] });
  store.dispatch(cardSaved(CARD.id));

  await exchangeMessage();

  expect(getLastRequestBody().open_card).toBeUndefined();
});
