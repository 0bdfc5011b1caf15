import { createId } from '@/domain/ids';
import { createConversation, dad, mum } from '@/testing/conversations';
import { buildReply } from '@/testing/messages';
import { buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import {
  markRepliesRead,
  selectReminderText,
  selectThreadEntries,
  selectThreads,
  selectUnreadThreads,
  sendDirectMessage,
} from './messages';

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
