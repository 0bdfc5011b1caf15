import { listHistoryEntries } from '@/domain/reminders/history';
import {
  predictAcknowledgement,
  type Delivery,
} from '@/domain/reminders/occurrences';
import {
  buildContact,
  buildOccurrence,
  buildReminder,
} from '@/testing/records';
import { describeEntryConfirmation, describeOutcomeCounts } from './history';

const TODAY = '2027-01-08';
const STOPPED_AT = Date.parse('2027-01-08T10:02:00Z');
const dad = buildContact({ time_zone: 'UTC' });
const mum = buildContact({ name: 'Mum' });

/** Dad's delivery is stopped, by default at the time of Mum's reply. */
function buildStoppedEntry(mumFields: Partial<Delivery> = {}) {
  const reminder = buildReminder({
    channels: ['sms'],
    recipient_ids: [dad.id, mum.id],
    includes_owner: false,
  });
  const occurrence = predictAcknowledgement(
    buildOccurrence(reminder),
    STOPPED_AT,
  );
  occurrence.deliveries[1] = {
    ...occurrence.deliveries[1]!,
    recipient_name: mum.name,
    status: 'acknowledged',
    acknowledgement_method: 'reply',
    ...mumFields,
  };
  return listHistoryEntries([[reminder, [occurrence]]], dad, TODAY, TODAY)[0]!;
}

test('an entry names the other recipient who confirmed', () => {
  expect(describeEntryConfirmation(buildStoppedEntry(), 'UTC')).toBe(
    'Mum confirmed at 10:02',
  );
});

test('an entry does not name a recipient who confirmed earlier', () => {
  const entry = buildStoppedEntry({ ended_at: '2027-01-08T10:01:00Z' });

  expect(describeEntryConfirmation(entry, 'UTC')).toBe('Marked done at 10:02');
});

test('an entry does not name a recipient who was marked done in the app', () => {
  const entry = buildStoppedEntry({ acknowledgement_method: 'app' });

  expect(describeEntryConfirmation(entry, 'UTC')).toBe('Marked done at 10:02');
});

test('the outcome counts say that someone else confirmed', () => {
  expect(describeOutcomeCounts([buildStoppedEntry()], STOPPED_AT)).toBe(
    '1 confirmed by someone else',
  );
});
