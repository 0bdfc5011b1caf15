import type { Channel, Occurrence, Reminder } from '@/services/api/types';
import { insertSorted } from '../collections';
import { getStepTime } from './escalation';
import type { Delivery } from './occurrences';
import { filterOccurrences } from './reminderList';
import { findNextTime, generateTimesAfter, hasOccurrenceAt } from './schedule';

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

type StepSequence = Generator<PushStep, undefined>;

interface PushSources {
  /** The reminders that have a snoozed or escalating occurrence. */
  openReminders: Reminder[];
  /** The reminders that have a `next_due_at`, in ascending order of it. */
  scheduledReminders: Reminder[];
  occurrencesByReminderId: Map<string, Occurrence[]>;
}

/** Returns the overdue steps and the nearest future ones, in order of `fireAt`. */
export function listPushSteps(
  { openReminders, scheduledReminders, occurrencesByReminderId }: PushSources,
  now: number,
): PushStep[] {
  const steps: PushStep[] = [];
  const addStep = (step: PushStep) =>
    insertSorted(steps, step, ({ fireAt }) => fireAt);
  const getLastFireAt = () =>
    steps[getStepLimit(steps, now) - 1]?.fireAt ?? Infinity;
  const getOccurrences = (reminder: Reminder) =>
    occurrencesByReminderId.get(reminder.id) ?? [];

  for (const reminder of openReminders.filter(pushesToOwner)) {
    filterOccurrences('upcoming', getOccurrences(reminder))
      .flatMap(occurrence => findOpenStep(reminder, occurrence) ?? [])
      .forEach(addStep);
  }

  // The reminders add one step each in turn, so that a repeat is expanded only while it can be among the nearest.
  const queue: StepSequence[] = [];
  function addNextStep(sequence: StepSequence): void {
    const step = sequence.next().value;
    if (step && step.fireAt < getLastFireAt()) {
      addStep(step);
      queue.push(sequence);
    }
  }
  for (const reminder of scheduledReminders) {
    if (Date.parse(reminder.next_due_at!) >= getLastFireAt()) {
      break;
    }
    if (pushesToOwner(reminder)) {
      addNextStep(
        generatePlannedSteps(reminder, getOccurrences(reminder), now),
      );
    }
  }
  while (queue.length > 0) {
    addNextStep(queue.shift()!);
  }
  return steps.slice(0, getStepLimit(steps, now));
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

function pushesToOwner(reminder: Reminder): boolean {
  return reminder.includes_owner && reminder.channels.includes('push');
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

function* generatePlannedSteps(
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): StepSequence {
  const nextTime = findNextTime(
    reminder,
    occurrences,
    now - getPushDelayMs(reminder),
  );
  if (nextTime === undefined) {
    return;
  }
  yield createPlannedStep(reminder, nextTime);
  for (const time of generateTimesAfter(reminder, nextTime)) {
    if (!hasOccurrenceAt(occurrences, time)) {
      yield createPlannedStep(reminder, time);
    }
  }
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
