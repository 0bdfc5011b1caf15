import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { buildReply } from './messages';
import { buildContact, buildReminder, buildSentOccurrence } from './records';
import { createTestStore } from './store';

export const dad = buildContact();
export const mum = buildContact({ name: 'Mum', phone: '+447400654321' });

export function createConversation(recipients = [dad]) {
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
