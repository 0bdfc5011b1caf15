import { createId } from '@/domain/ids';
import { canUndoReply, needsDecision } from '@/domain/messages/reviews';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { buildReply } from '@/testing/messages';
import {
  buildContact,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore } from '@/testing/store';
import {
  markRepliesRead,
  replySelectors,
  reviewReply,
  selectReminderText,
  selectReplyDelivery,
  selectThreadEntries,
  selectThreads,
  selectUnconfirmedTitles,
  selectUnreadThreads,
  sendDirectMessage,
} from './messages';

const dad = buildContact();
const mum = buildContact({ name: 'Mum', phone: '+447400654321' });

function createConversation(recipients = [dad]) {
  const occurrence = buildSentOccurrence(
    buildReminder({
      due_at: '2027-01-08T08:50:00Z',
      channels: ['sms', 'voice'],
      recipient_ids: recipients.map(({ id }) => id),
      includes_owner: false,
    }),
  );
  const reply = buildReply({
    contact_id: dad.id,
    occurrence_id: occurrence.id,
    delivery_id: occurrence.deliveries[0]!.id,
  });
  const store = createTestStore({
    contacts: recipients,
    occurrences: [occurrence],
    replies: [reply],
  });
  const getOccurrence = () =>
    occurrenceSelectors.selectById(store.getState(), occurrence.id)!;
  return { store, reply, getOccurrence };
}

test('a thread has the reminder, the reply and an offline answer in order', () => {
  const { store } = createConversation([dad, mum]);

  store.dispatch(sendDirectMessage(dad, 'sms', 'Sit down'));

  expect(
    selectThreadEntries(store.getState(), dad.id).map(({ kind }) => kind),
  ).toEqual(['attempt', 'reply', 'direct']);
});

test('the replies of a deleted contact stay under their address', () => {
  const store = createTestStore({
    replies: [buildReply({ contact_id: createId() })],
  });

  expect(selectThreads(store.getState())).toMatchObject([
    { id: dad.phone, contact: undefined },
  ]);
});

test('a new contact gets the earlier replies from their address', () => {
  const store = createTestStore({ contacts: [dad], replies: [buildReply()] });

  expect(selectThreads(store.getState())).toMatchObject([{ id: dad.id }]);
});

test('a read reply leaves Home', () => {
  const { store, reply } = createConversation();
  expect(selectUnreadThreads(store.getState())).toHaveLength(1);

  store.dispatch(markRepliesRead([reply]));

  expect(selectUnreadThreads(store.getState())).toEqual([]);
});

test('Mark done confirms only for the sender', () => {
  const { store, reply, getOccurrence } = createConversation([dad, mum]);

  store.dispatch(reviewReply(reply.id, 'done'));

  expect(getOccurrence()).toMatchObject({
    status: 'sending',
    deliveries: [{ status: 'acknowledged' }, { status: 'active' }],
  });
});

test('the question names only the reminders that are unconfirmed', () => {
  const reminders = ['Aspirin', 'Statin'].map(title =>
    buildReminder({
      title,
      channels: ['sms', 'voice'],
      recipient_ids: [dad.id],
      includes_owner: false,
    }),
  );
  const occurrences = reminders.map(buildSentOccurrence);
  const [aspirin, statin] = occurrences.map(({ deliveries }) => deliveries[0]);
  Object.assign(statin!, { id: createId(), status: 'acknowledged' });
  const reply = buildReply({
    delivery_id: aspirin!.id,
    other_delivery_ids: [statin!.id],
  });
  const store = createTestStore({ reminders, occurrences });

  expect(selectUnconfirmedTitles(store.getState(), reply)).toEqual(['Aspirin']);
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

test.each([
  ['2027-01-05T09:00:00Z', 'Two tablets'],
  ['2027-01-07T09:00:00Z', 'One tablet'],
])('a reminder that was sent at %s shows as "%s"', (sentAt, expectedTitle) => {
  const reminder = buildReminder({ title: 'One tablet' });
  const store = createTestStore({
    reminders: [reminder],
    replaced_texts: [
      {
        id: createId(),
        reminder_id: reminder.id,
        title: 'Two tablets',
        body: null,
        replaced_at: '2027-01-06T12:00:00Z',
      },
    ],
  });

  const text = selectReminderText(
    store.getState(),
    reminder.id,
    Date.parse(sentAt),
  );

  expect(text?.title).toBe(expectedTitle);
});
