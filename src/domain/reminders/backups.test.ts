import type { Channel, Reminder } from '@/services/api/types';
import { buildOccurrence, buildReminder } from '@/testing/records';
import vectors from '../../../test-vectors/step-plans.json';
import { getLocalTime, MINUTE_MS, toIsoInstant } from '../time';
import {
  listNamedRecipients,
  planRemainingBackups,
  predictTakeOver,
} from './backups';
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

test.each([
  { pausedId: 'Tom', expected: null },
  { pausedId: 'Dad', expected: 'paused' },
])(
  'while $pausedId is paused, the skip reason of the backups is $expected',
  ({ pausedId, expected }) => {
    const reminder = buildVectorReminder();
    const contactsById = new Map(CONTEXT.contactsById).set(pausedId, {
      ...vectors.recipient,
      paused_at: '2027-01-01T00:00:00Z',
    });

    const steps = planRemainingBackups(reminder, buildOccurrence(reminder), {
      ...CONTEXT,
      contactsById,
    }).flatMap(plan => plan.steps);

    expect(steps.map(step => step.skipReason)).toEqual(Array(4).fill(expected));
  },
);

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

test('the alert to a deleted contact does not replace the one to the owner', () => {
  const reminder: Reminder = {
    ...buildVectorReminder(),
    backups: [{ contact_id: null, channels: ['sms'] }],
  };
  const occurrence = buildOccurrence(reminder);
  const [dad] = occurrence.deliveries;
  dad!.status = 'exhausted';
  occurrence.backup_deliveries.push({
    ...dad!,
    role: 'backup',
    contact_id: null,
    sequence_start_at: occurrence.scheduled_at,
  });

  const plans = planRemainingBackups(reminder, occurrence, CONTEXT);

  expect(plans.map(plan => plan.contactId)).toEqual([null]);
});

test('an alert names the recipients whom the server recorded', () => {
  const occurrence = buildOccurrence(
    buildReminder({ recipient_ids: ['Dad', 'Mum'], includes_owner: false }),
  );
  const [dad] = occurrence.deliveries;

  expect(
    listNamedRecipients(occurrence, { named_delivery_ids: [dad!.id] }),
  ).toEqual([dad]);
});

describe('while one of two contacts is snoozed', () => {
  const reminder = { ...buildVectorReminder(), recipient_ids: ['Dad', 'Mum'] };
  const occurrence = buildOccurrence(reminder);
  const scheduledAt = Date.parse(occurrence.scheduled_at);
  const [dad, mum] = occurrence.deliveries;
  Object.assign(mum!, {
    is_snoozed: true,
    due_at: toIsoInstant(scheduledAt + 120 * MINUTE_MS),
  });

  test('the backups follow the other contact', () => {
    const withoutMum = { ...occurrence, deliveries: [dad!] };

    expect(planRemainingBackups(reminder, occurrence, CONTEXT)).toEqual(
      planRemainingBackups(reminder, withoutMum, CONTEXT),
    );
  });
});
