import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { insertSorted } from '../collections';
import type { PlannedOccurrence } from '../recurrence';
import { MINUTE_MS } from '../time';
import type { Delivery } from './occurrences';
import { findResumeTime } from './pauses';
import {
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
const NO_OCCURRENCES: Occurrence[] = [];

/** A push to the owner that the server has not reported as sent. */
export interface PushStep {
  item: ReminderItem;
  fireAt: number;
  /** 0 for the first run through the channels. */
  retryIndex: number;
  /** A trigger that fired before this instant belongs to an earlier sequence, which a snooze restarted. */
  sequenceStartAt: number;
}

/** Returns the pushes of one occurrence, or undefined after the last. Callers count `index` up from 0. */
type PushSequence = (index: number) => PushStep[] | undefined;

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
  let maxStepCount = MAX_FUTURE_STEP_COUNT;
  let lastFireAt = Infinity;
  function addStep(step: PushStep): void {
    insertSorted(steps, step, ({ fireAt }) => fireAt);
    if (step.fireAt <= now) {
      maxStepCount++;
    }
    lastFireAt = steps[maxStepCount - 1]?.fireAt ?? Infinity;
  }
  const getOccurrences = (reminder: Reminder) =>
    occurrencesByReminderId.get(reminder.id) ?? NO_OCCURRENCES;

  for (const reminder of openReminders.filter(pushesToOwner)) {
    filterOccurrences('upcoming', getOccurrences(reminder))
      .flatMap(occurrence => listOpenSteps(reminder, occurrence, context))
      .forEach(addStep);
  }

  // The reminders add one occurrence each in turn, so that a repeat is expanded only while it can be among the nearest.
  const queue: { sequence: PushSequence; index: number }[] = [];
  function addOccurrenceSteps(sequence: PushSequence, index: number): void {
    const nextSteps = sequence(index);
    if (nextSteps && (nextSteps[0]?.fireAt ?? now) < lastFireAt) {
      nextSteps.forEach(addStep);
      queue.push({ sequence, index: index + 1 });
    }
  }
  for (const reminder of scheduledReminders) {
    if (Date.parse(reminder.next_due_at!) >= lastFireAt) {
      break;
    }
    const occurrences = getOccurrences(reminder);
    const first =
      pushesToOwner(reminder) && findFirstPlanned(reminder, occurrences, now);
    if (first) {
      addOccurrenceSteps(
        getPushSequence(context, occurrences, reminder, first),
        0,
      );
    }
  }
  while (queue.length > 0) {
    const { sequence, index } = queue.shift()!;
    addOccurrenceSteps(sequence, index);
  }
  return steps.slice(0, maxStepCount);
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

/** Returns the first occurrence that is not stored and whose sequence of steps has not ended. */
function findFirstPlanned(
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): PlannedOccurrence | undefined {
  const stepCount = reminder.channels.length * (1 + reminder.retry_count);
  const durationMs = (stepCount - 1) * reminder.escalation_minutes * MINUTE_MS;
  const planned = findNextOccurrence(reminder, occurrences, now - durationMs);
  return planned && skipPausedOccurrences(reminder, planned, now);
}

/** Memoized, because an edit changes the steps of few reminders. */
const getPushSequence = weakMapMemoize(
  (...inputs: Parameters<typeof generatePlannedSteps>): PushSequence => {
    const generator = generatePlannedSteps(...inputs);
    const stepLists: (PushStep[] | undefined)[] = [];
    return index => (stepLists[index] ??= generator.next().value);
  },
);

/** Yields the pushes of one occurrence at a time. */
function* generatePlannedSteps(
  context: StepContext,
  occurrences: Occurrence[],
  reminder: Reminder,
  first: PlannedOccurrence,
): Generator<PushStep[], undefined> {
  const laterOccurrences = generateOccurrencesAfter(
    reminder,
    first.scheduledAt,
  );
  let planned: PlannedOccurrence | undefined = first;
  let supersededCount = 0;
  while (planned && supersededCount < MAX_SUPERSEDED_COUNT) {
    const next: PlannedOccurrence | undefined = laterOccurrences.next().value;
    if (!isHandled(reminder, occurrences, planned.key)) {
      const startAt = planned.scheduledAt;
      const expiresAt = next?.scheduledAt ?? Infinity;
      const steps = toPushSteps(
        { reminder, ...planned, dueAt: startAt },
        planSteps(reminder, { recipient: OWNER, startAt, expiresAt }, context),
        startAt,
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
