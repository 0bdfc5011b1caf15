import type { Channel, Reminder } from '@/services/api/types';
import { buildOccurrence, buildReminder } from '@/testing/records';
import vectors from '../../../test-vectors/step-plans.json';
import { getLocalTime } from '../time';
import { planRemainingBackups, predictTakeOver } from './backups';
import { predictAcknowledgement } from './occurrences';
import type { StepContext } from './stepPlan';

const CONTEXT: StepContext = {
  owner: vectors.recipient,
  contactsById: new Map([
    ['Dad', vectors.recipient],
    ['Tom', vectors.recipient],
  ]),
  availableChannels: ['push', 'sms', 'whatsapp', 'email', 'voice'],
};

function buildVectorReminder(vector = vectors.backup_cases[0]!): Reminder {
  return buildReminder({
    ...({ ...vectors.reminder, ...vector.reminder } as Partial<Reminder>),
    recipient_ids: ['Dad'],
    includes_owner: false,
    backups: vector.backups.map(({ person, channels }) => ({
      contact_id: person === 'owner' ? null : person,
      channels: channels as Channel[],
    })),
  });
}

test.each(vectors.backup_cases)('$name', vector => {
  const reminder = buildVectorReminder(vector);

  const plans = planRemainingBackups(
    reminder,
    buildOccurrence(reminder),
    CONTEXT,
  );

  expect(
    plans.flatMap(({ contactId, steps }) =>
      steps.map(({ channel, dueAt, skipReason }) => ({
        person: contactId ?? 'owner',
        channel,
        time: getLocalTime(dueAt, 'UTC'),
        skip_reason: skipReason,
      })),
    ),
  ).toEqual(vector.expected);
});

test('a confirmed occurrence has no backup steps', () => {
  const reminder = buildVectorReminder();

  const occurrence = predictAcknowledgement(buildOccurrence(reminder), 0);

  expect(planRemainingBackups(reminder, occurrence, CONTEXT)).toEqual([]);
});

test('taking over leaves the occurrence unanswered', () => {
  const occurrence = buildOccurrence(buildVectorReminder());
  occurrence.deliveries[0]!.status = 'exhausted';

  expect(predictTakeOver(occurrence, 0).status).toBe('exhausted');
});
