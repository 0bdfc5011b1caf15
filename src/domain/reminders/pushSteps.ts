import type { Channel, Occurrence, Reminder } from '../../services/api/types';
import { sortByNumber } from '../collections';
import { listOccurrences } from '../recurrence';
import { getStepTime } from './escalation';
import type { Delivery } from './occurrences';
import { filterOccurrences } from './reminderList';
import {
  findNextTime,
  findTimeFrom,
  getReminderSchedule,
  hasOccurrenceAt,
} from './schedule';

/** iOS keeps at most 64 pending triggers per app. */
const MAX_FUTURE_STEP_COUNT = 50;

/** A push to the owner that the server has not reported as sent. */
export interface PushStep {
  reminder: Reminder;
  scheduledAt: number;
  fireAt: number;
  /** A trigger that fired before this instant belongs to an earlier sequence, which a snooze restarted. */
  sequenceStartAt: number;
}

/** Returns the overdue steps and the nearest future ones, in order of `fireAt`. */
export function listPushSteps(
  reminders: Reminder[],
  occurrencesByReminderId: Map<string, Occurrence[]>,
  now: number,
): PushStep[] {
  const getOccurrences = (reminder: Reminder) =>
    occurrencesByReminderId.get(reminder.id) ?? [];
  const pushReminders = reminders.filter(
    reminder => reminder.includes_owner && reminder.channels.includes('push'),
  );
  const openSteps = pushReminders
    .filter(reminder => occurrencesByReminderId.has(reminder.id))
    .flatMap(reminder =>
      filterOccurrences('upcoming', getOccurrences(reminder)).flatMap(
        occurrence => findOpenStep(reminder, occurrence) ?? [],
      ),
    );
  const nextSteps = keepNearestSteps(
    pushReminders
      .map(reminder => findNextStep(reminder, getOccurrences(reminder), now))
      .filter(step => step !== undefined),
    now,
  );

  let steps = keepNearestSteps([...openSteps, ...nextSteps], now);
  for (const step of nextSteps) {
    const lastFireAt = steps[getStepLimit(steps, now) - 1]?.fireAt ?? Infinity;
    const repeatedSteps = listRepeatedSteps(
      step,
      getOccurrences(step.reminder),
      lastFireAt,
    );
    if (repeatedSteps.length > 0) {
      steps = keepNearestSteps([...steps, ...repeatedSteps], now);
    }
  }
  return steps;
}

/** Returns whether the owner has neither confirmed, skipped nor snoozed `occurrence`. */
export function isAwaitingOwner(occurrence: Occurrence, now: number): boolean {
  const delivery = findOwnDelivery(occurrence);
  return delivery?.is_snoozed && delivery.due_at
    ? Date.parse(delivery.due_at) <= now
    : isUnanswered(delivery);
}

/** Returns whether the server has sent the owner a push for `occurrence` that they have not answered. */
export function hasUnansweredPush(occurrence: Occurrence): boolean {
  const delivery = findOwnDelivery(occurrence);
  return (
    isUnanswered(delivery) && !listRemainingChannels(delivery).includes('push')
  );
}

function findOwnDelivery(occurrence: Occurrence): Delivery | undefined {
  return occurrence.deliveries.find(delivery => delivery.is_owner);
}

function isUnanswered(delivery: Delivery | undefined): boolean {
  return delivery?.status === 'active' || delivery?.status === 'exhausted';
}

function listRemainingChannels(delivery: Delivery | undefined): Channel[] {
  return delivery?.status === 'active' && delivery.next_channel
    ? [delivery.next_channel, ...delivery.later_channels]
    : [];
}

function findOpenStep(
  reminder: Reminder,
  occurrence: Occurrence,
): PushStep | undefined {
  const delivery = findOwnDelivery(occurrence);
  const stepIndex = listRemainingChannels(delivery).indexOf('push');
  if (!delivery?.due_at || stepIndex === -1) {
    return undefined;
  }
  const lastAttempt = delivery.is_snoozed
    ? undefined
    : delivery.attempts.at(-1);
  return {
    reminder,
    scheduledAt: Date.parse(occurrence.scheduled_at),
    fireAt: getStepTime(
      Date.parse(delivery.due_at),
      stepIndex,
      reminder.escalation_minutes,
    ),
    sequenceStartAt: Date.parse(lastAttempt?.attempted_at ?? delivery.due_at),
  };
}

function findNextStep(
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): PushStep | undefined {
  const time = findNextTime(
    reminder,
    occurrences,
    now - getPushDelayMs(reminder),
  );
  return time === undefined ? undefined : createPlannedStep(reminder, time);
}

function listRepeatedSteps(
  { reminder, scheduledAt }: PushStep,
  occurrences: Occurrence[],
  until: number,
): PushStep[] {
  if ((findTimeFrom(reminder, scheduledAt + 1) ?? Infinity) >= until) {
    return [];
  }
  // Twice the limit leaves room for the times that are overdue or already answered.
  return listOccurrences(
    getReminderSchedule(reminder),
    scheduledAt + 1,
    until,
    2 * MAX_FUTURE_STEP_COUNT,
  )
    .filter(time => !hasOccurrenceAt(occurrences, time))
    .map(time => createPlannedStep(reminder, time));
}

function createPlannedStep(reminder: Reminder, scheduledAt: number): PushStep {
  return {
    reminder,
    scheduledAt,
    fireAt: scheduledAt + getPushDelayMs(reminder),
    sequenceStartAt: scheduledAt,
  };
}

function getPushDelayMs({ channels, escalation_minutes }: Reminder): number {
  return getStepTime(0, channels.indexOf('push'), escalation_minutes);
}

function getStepLimit(sortedSteps: PushStep[], now: number): number {
  const firstFutureIndex = sortedSteps.findIndex(step => step.fireAt > now);
  const overdueCount =
    firstFutureIndex === -1 ? sortedSteps.length : firstFutureIndex;
  return overdueCount + MAX_FUTURE_STEP_COUNT;
}

function keepNearestSteps(steps: PushStep[], now: number): PushStep[] {
  const sortedSteps = sortByNumber(steps, step => step.fireAt);
  return sortedSteps.slice(0, getStepLimit(sortedSteps, now));
}
