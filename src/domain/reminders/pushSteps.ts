import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { insertSorted } from '../collections';
import type { PlannedOccurrence } from '../recurrence';
import { MINUTE_MS } from '../time';
import type { Delivery } from './occurrences';
import { findResumeTime } from './pauses';
import {
  createPlannedItem,
  createReminderItem,
  filterOccurrences,
  type ReminderItem,
} from './reminderList';
import {
  findNextOccurrence,
  findPlannedOccurrenceFrom,
  isHandled,
  generateOccurrencesAfter,
} from './schedule';
import {
  OWNER,
  planRemainingSteps,
  planSteps,
  type Step,
  type StepContext,
} from './stepPlan';

/** iOS keeps at most 64 pending triggers per app. */
export const MAX_FUTURE_STEP_COUNT = 50;

/** The next occurrence can supersede a push. After a day's worth of these in a row, it always will. */
const MAX_SUPERSEDED_COUNT = 24;

/** A push to the owner that the server has not reported as sent. */
export interface PushStep {
  item: ReminderItem;
  fireAt: number;
  /** 0 for the first run through the channels. */
  retryIndex: number;
  /** A trigger that fired before this instant belongs to an earlier sequence, which a snooze restarted. */
  sequenceStartAt: number;
}

/** Yields the pushes of one occurrence at a time. */
type StepSequence = Generator<PushStep[], undefined>;

interface PushSources {
  /** The reminders that have a snoozed or escalating occurrence. */
  openReminders: Reminder[];
  /** The reminders that have a `next_due_at`, in ascending order of it. */
  scheduledReminders: Reminder[];
  occurrencesByReminderId: Map<string, Occurrence[]>;
  context: StepContext;
}

/** Returns the overdue steps and the nearest future ones, in order of `fireAt`. */
export function listPushSteps(
  {
    openReminders,
    scheduledReminders,
    occurrencesByReminderId,
    context,
  }: PushSources,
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
      .flatMap(occurrence => listOpenSteps(reminder, occurrence, context))
      .forEach(addStep);
  }

  // The reminders add one occurrence each in turn, so that a repeat is expanded only while it can be among the nearest.
  const queue: StepSequence[] = [];
  function addNextSteps(sequence: StepSequence): void {
    const nextSteps = sequence.next().value;
    if (nextSteps && (nextSteps[0]?.fireAt ?? now) < getLastFireAt()) {
      nextSteps.forEach(addStep);
      queue.push(sequence);
    }
  }
  for (const reminder of scheduledReminders) {
    if (Date.parse(reminder.next_due_at!) >= getLastFireAt()) {
      break;
    }
    if (pushesToOwner(reminder)) {
      addNextSteps(
        generatePlannedSteps(reminder, getOccurrences(reminder), context, now),
      );
    }
  }
  while (queue.length > 0) {
    addNextSteps(queue.shift()!);
  }
  return steps.slice(0, getStepLimit(steps, now));
}

/** Returns whether the owner has neither confirmed, skipped nor snoozed `occurrence`. */
export function isAwaitingOwner(occurrence: Occurrence, now: number): boolean {
  const delivery = findOwnDelivery(occurrence);
  return delivery?.due_at && isWaiting(occurrence, delivery)
    ? Date.parse(delivery.due_at) <= now
    : isUnanswered(delivery);
}

/** Returns whether the server has sent the owner a push for `occurrence` that they have not answered. */
export function hasUnansweredPush(occurrence: Occurrence): boolean {
  const delivery = findOwnDelivery(occurrence);
  if (!delivery || !isUnanswered(delivery) || isWaiting(occurrence, delivery)) {
    return false;
  }
  const hasPushLeft = [
    delivery.next_channel,
    ...delivery.later_channels,
  ].includes('push');
  return (
    !hasPushLeft || delivery.attempts.some(({ channel }) => channel === 'push')
  );
}

/** Returns whether `delivery` waits for its first channel, after a snooze or a change of time. */
function isWaiting(occurrence: Occurrence, delivery: Delivery): boolean {
  return delivery.is_snoozed || occurrence.status === 'scheduled';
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

function listOpenSteps(
  reminder: Reminder,
  occurrence: Occurrence,
  context: StepContext,
): PushStep[] {
  const delivery = findOwnDelivery(occurrence);
  if (!delivery?.due_at) {
    return [];
  }
  const lastAttempt = isWaiting(occurrence, delivery)
    ? undefined
    : delivery.attempts.at(-1);
  return toPushSteps(
    createReminderItem(reminder, occurrence),
    planRemainingSteps(reminder, occurrence, delivery, context),
    Date.parse(lastAttempt?.attempted_at ?? delivery.due_at),
  );
}

/** Memoized, because an edit changes few of the steps. */
const listPlannedSteps = weakMapMemoize(
  (item: ReminderItem, context: StepContext, expiresAt: number) => {
    const sequence = { recipient: OWNER, startAt: item.scheduledAt, expiresAt };
    return toPushSteps(
      item,
      planSteps(item.reminder, sequence, context),
      item.scheduledAt,
    );
  },
);

function* generatePlannedSteps(
  reminder: Reminder,
  occurrences: Occurrence[],
  context: StepContext,
  now: number,
): StepSequence {
  const stepCount = reminder.channels.length * (1 + reminder.retry_count);
  const sequenceDurationMs =
    (stepCount - 1) * reminder.escalation_minutes * MINUTE_MS;
  let planned = findNextOccurrence(
    reminder,
    occurrences,
    now - sequenceDurationMs,
  );
  planned &&= skipPausedOccurrences(reminder, planned, now);
  if (!planned) {
    return;
  }
  const laterOccurrences = generateOccurrencesAfter(
    reminder,
    planned.scheduledAt,
  );
  let supersededCount = 0;
  while (planned && supersededCount < MAX_SUPERSEDED_COUNT) {
    const next: PlannedOccurrence | undefined = laterOccurrences.next().value;
    if (!isHandled(reminder, occurrences, planned.key)) {
      const steps = listPlannedSteps(
        createPlannedItem(reminder, planned),
        context,
        next?.scheduledAt ?? Infinity,
      );
      supersededCount = steps.length > 0 ? 0 : supersededCount + 1;
      yield steps;
    }
    planned = next;
  }
}

/** The triggers after a pause are scheduled during it, because the app may stay closed until then. */
function skipPausedOccurrences(
  reminder: Reminder,
  planned: PlannedOccurrence,
  now: number,
): PlannedOccurrence | undefined {
  const from = Math.max(planned.scheduledAt, now);
  const resumeAt = findResumeTime(reminder, undefined, from);
  if (resumeAt === from) {
    return planned;
  }
  return resumeAt === Infinity
    ? undefined
    : findPlannedOccurrenceFrom(reminder, resumeAt);
}

function toPushSteps(
  item: ReminderItem,
  steps: Step[],
  sequenceStartAt: number,
): PushStep[] {
  const pushes = steps.filter(step => step.channel === 'push');
  const firstIndex = 1 + item.reminder.retry_count - pushes.length;
  return pushes.flatMap((step, index) =>
    step.skipReason
      ? []
      : {
          item,
          fireAt: step.dueAt,
          retryIndex: firstIndex + index,
          sequenceStartAt,
        },
  );
}

function getStepLimit(sortedSteps: PushStep[], now: number): number {
  const firstFutureIndex = sortedSteps.findIndex(step => step.fireAt > now);
  const overdueCount =
    firstFutureIndex === -1 ? sortedSteps.length : firstFutureIndex;
  return overdueCount + MAX_FUTURE_STEP_COUNT;
}
