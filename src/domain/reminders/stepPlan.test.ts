import type { Channel, Reminder } from '@/services/api/types';
import { buildReminder } from '@/testing/records';
import vectors from '../../../test-vectors/step-plans.json';
import { getLocalTime } from '../time';
import { listPlannedOccurrences } from './schedule';
import { OWNER, planSteps } from './stepPlan';

const CHANNELS: Channel[] = ['push', 'sms', 'whatsapp', 'email', 'voice'];

test.each(vectors.cases)('$name', vector => {
  const reminder = buildReminder({
    ...vectors.reminder,
    ...vector.reminder,
  } as Partial<Reminder>);
  const recipient = {
    ...vectors.recipient,
    ...vector.recipient,
    is_phone_opted_out: vector.is_phone_opted_out,
  };
  const [, next] = listPlannedOccurrences(reminder, 0, Infinity, 2);

  const steps = planSteps(
    reminder,
    {
      recipient: vector.is_owner
        ? OWNER
        : { is_owner: false, contact_id: 'dad' },
      startAt: Date.parse(vector.snoozed_until ?? reminder.due_at),
      expiresAt: next?.scheduledAt ?? Infinity,
    },
    {
      owner: recipient,
      isPushBlocked: vector.is_push_blocked,
      contactsById: new Map([['dad', recipient]]),
      availableChannels: CHANNELS.filter(
        channel => channel !== vector.unavailable_channel,
      ),
    },
  );

  expect(
    steps.map(({ channel, dueAt, skipReason }) => ({
      channel,
      time: getLocalTime(dueAt, 'UTC'),
      skip_reason: skipReason,
    })),
  ).toEqual(vector.expected);
});
