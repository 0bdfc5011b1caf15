import { createId } from '@/domain/ids';
import { canUndoReply, needsDecision } from '@/domain/messages/reviews';
import { toIsoInstant } from '@/domain/time';
import { createConversation, dad, mum } from '@/testing/conversations';
import { buildReply } from '@/testing/messages';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore, listQueuedWrites, TEST_NOW } from '@/testing/store';
import { replySelectors } from './messages';
import {
  reviewReply,
  selectHasEventMessageExpired,
  selectIsEventReply,
  selectReplyDelivery,
  selectUnconfirmedTitles,
} from './reviews';

test('Mark done confirms only for the sender', () => {
  const { store, reply, getOccurrence } = createConversation([dad, mum]);

  store.dispatch(reviewReply(reply.id, 'done'));

  expect(getOccurrence()).toMatchObject({
    status: 'sending',
    deliveries: [{ status: 'acknowledged' }, { status: 'active' }],
  });
});

test('Mark done is queued with its time', () => {
  const { store, reply } = createConversation();

  store.dispatch(reviewReply(reply.id, 'done'));

  expect(listQueuedWrites(store)[0]!.request.body).toEqual({
    decision: 'done',
    saved_at: toIsoInstant(TEST_NOW),
  });
});

test('a reply to an appointment’s reminder is about an event', () => {
  const reminder = buildReminder({ source_kind: 'appointment' });
  const occurrence = buildSentOccurrence(reminder);
  const store = createTestStore({
    reminders: [reminder],
    occurrences: [occurrence],
  });

  const reply = buildReply({ occurrence_id: occurrence.id });

  expect(selectIsEventReply(store.getState(), reply)).toBe(true);
});

test.each([
  { kind: 'appointment', now: TEST_NOW - 1, expected: false },
  { kind: 'appointment', now: TEST_NOW, expected: true },
  { kind: null, now: TEST_NOW, expected: false },
] as const)(
  'only an event’s message stops accepting a decision at its expiry: %j',
  ({ kind, now, expected }) => {
    const reminder = buildReminder({ source_kind: kind });
    const occurrence = {
      ...buildSentOccurrence(reminder),
      expires_at: toIsoInstant(TEST_NOW),
    };
    const store = createTestStore({
      reminders: [reminder],
      occurrences: [occurrence],
    });

    const reply = buildReply({ occurrence_id: occurrence.id });

    expect(selectHasEventMessageExpired(store.getState(), reply, now)).toBe(
      expected,
    );
  },
);

/** Dad's unclear reply is to three reminders, of which he then confirmed the first by its link. */
function createSharedConversation() {
  const reminders = ['Aspirin', 'Drops', 'Statin'].map(title =>
    buildReminder({
      title,
      channels: ['sms', 'voice'],
      recipient_ids: [dad.id],
      includes_owner: false,
    }),
  );
  const occurrences = reminders.map(buildSentOccurrence);
  const deliveries = occurrences.map(occurrence =>
    Object.assign(occurrence.deliveries[0]!, { id: createId() }),
  );
  Object.assign(deliveries[0]!, {
    status: 'acknowledged',
    acknowledgement_method: 'link',
  });
  const reply = buildReply({
    occurrence_id: occurrences[0]!.id,
    delivery_id: deliveries[0]!.id,
    other_delivery_ids: deliveries.slice(1).map(({ id }) => id),
  });
  const store = createTestStore({ reminders, occurrences, replies: [reply] });
  const listUnconfirmedTitles = () =>
    selectUnconfirmedTitles(store.getState(), reply).sort();
  return { store, reply, listUnconfirmedTitles };
}

test('the question names only the reminders that are unconfirmed', () => {
  const { listUnconfirmedTitles } = createSharedConversation();

  expect(listUnconfirmedTitles()).toEqual(['Drops', 'Statin']);
});

test('the question stays while any of its reminders is unconfirmed', () => {
  const { store, reply } = createSharedConversation();

  const delivery = selectReplyDelivery(store.getState(), reply);

  expect(needsDecision(reply, delivery)).toBe(true);
});

test('Mark done confirms every reminder of the reply', () => {
  const { store, reply, listUnconfirmedTitles } = createSharedConversation();

  store.dispatch(reviewReply(reply.id, 'done'));

  expect(listUnconfirmedTitles()).toEqual([]);
});

test('Undo keeps a confirmation that the recipient made', () => {
  const { store, reply, listUnconfirmedTitles } = createSharedConversation();
  store.dispatch(reviewReply(reply.id, 'done'));

  store.dispatch(reviewReply(reply.id, 'not_done'));

  expect(listUnconfirmedTitles()).toEqual(['Drops', 'Statin']);
});

test('Mark done replaces the question with Undo', () => {
  const { store, reply } = createConversation();

  store.dispatch(reviewReply(reply.id, 'done'));

  const reviewedReply = replySelectors.selectById(store.getState(), reply.id)!;
  const delivery = selectReplyDelivery(store.getState(), reply);
  expect(needsDecision(reviewedReply, delivery)).toBe(false);
  expect(canUndoReply(reviewedReply, delivery)).toBe(true);
});

test('Undo reopens the occurrence', () => {
  const { store, reply, getOccurrence } = createConversation();
  store.dispatch(reviewReply(reply.id, 'done'));
  expect(getOccurrence().status).toBe('acknowledged');

  store.dispatch(reviewReply(reply.id, 'not_done'));

  expect(getOccurrence().status).toBe('sending');
});
