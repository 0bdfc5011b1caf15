import type { Occurrence, Reminder } from '@/services/api/types';
import type { OccurrenceKey } from '../recurrence';
import { addDays, combineDateAndTime, getLocalDate } from '../time';
import { getDueTime, hasExpired, isOpen } from './occurrences';
import { findItemPauseEnd, type Pausable } from './pauses';
import {
  findPlannedOccurrence,
  findStoredOccurrence,
  isSameKey,
  listPlannedOccurrences,
} from './schedule';
import { listChangeableOccurrences, predictAlignment } from './scheduleChanges';

/** How an edit of the schedule affects one of today's occurrences. */
export type TodayChange =
  | { kind: 'added' | 'dropped' | 'stopped'; scheduledAt: number }
  | {
      kind: 'moved' | 'restarted' | 'snoozed';
      scheduledAt: number;
      dueAt: number;
    }
  | WithheldOccurrence;

/** It is not sent at its new time, because it was confirmed, skipped or paused. */
export interface WithheldOccurrence {
  kind: 'confirmed' | 'skipped' | 'paused';
  scheduledAt: number;
  dueAt: number;
  key: OccurrenceKey;
}

export function isWithheld(change: TodayChange): change is WithheldOccurrence {
  return ['confirmed', 'skipped', 'paused'].includes(change.kind);
}

/** Returns what saving `updated` over `reminder` changes today, which is the later of their zones' dates. */
export function listTodayChanges(
  reminder: Reminder,
  updated: Reminder,
  occurrences: Occurrence[],
  contactsById: ReadonlyMap<string, Pausable>,
  now: number,
): TodayChange[] {
  const [, today] = [reminder, updated]
    .map(({ time_zone }) => getLocalDate(now, time_zone))
    .sort();
  const getMidnight = ({ time_zone }: Reminder) =>
    combineDateAndTime(addDays(today!, 1), '00:00', time_zone);
  const [previous = [], planned = []] = [reminder, updated].map(version =>
    listPlannedOccurrences(version, now, getMidnight(version)).filter(
      ({ key }) => !findStoredOccurrence(occurrences, key),
    ),
  );
  const changes = listChangeableOccurrences(occurrences, now)
    .filter(
      ({ scheduled_at }) => Date.parse(scheduled_at) < getMidnight(reminder),
    )
    .flatMap(
      occurrence =>
        findStoredChange(occurrence, reminder, updated, occurrences, now) ?? [],
    );
  for (const { key, scheduledAt } of previous) {
    const dueAt = findPlannedOccurrence(updated, key)?.scheduledAt;
    if (dueAt === undefined || dueAt < now) {
      changes.push({ kind: 'dropped', scheduledAt });
    } else if (dueAt !== scheduledAt) {
      changes.push({ kind: 'moved', scheduledAt, dueAt });
    }
  }
  for (const { key, scheduledAt } of planned) {
    if (!previous.some(other => isSameKey(other.key, key))) {
      changes.push({ kind: 'added', scheduledAt });
    }
  }
  return changes.filter(
    change => !announcesPausedSend(change, updated, contactsById),
  );
}

function announcesPausedSend(
  change: TodayChange,
  reminder: Reminder,
  contactsById: ReadonlyMap<string, Pausable>,
): boolean {
  const dueAt = 'dueAt' in change ? change.dueAt : change.scheduledAt;
  return (
    ['added', 'restarted'].includes(change.kind) &&
    findItemPauseEnd({ reminder, dueAt }, contactsById) !== null
  );
}

function getWithheldKind({ status }: Occurrence): WithheldOccurrence['kind'] {
  switch (status) {
    case 'acknowledged':
      return 'confirmed';
    case 'paused':
      return 'paused';
    default:
      return 'skipped';
  }
}

function findStoredChange(
  occurrence: Occurrence,
  reminder: Reminder,
  updated: Reminder,
  occurrences: Occurrence[],
  now: number,
): TodayChange | undefined {
  const scheduledAt = Date.parse(occurrence.scheduled_at);
  const aligned = predictAlignment(occurrence, updated, occurrences, now);
  const willRun = (version: Occurrence) =>
    isOpen(version) && !hasExpired(version, getDueTime(version));
  if (!aligned || (willRun(occurrence) && !willRun(aligned))) {
    return { kind: 'stopped', scheduledAt };
  }
  const planned = findPlannedOccurrence(updated, occurrence);
  if (
    !planned ||
    planned.scheduledAt ===
      findPlannedOccurrence(reminder, occurrence)?.scheduledAt
  ) {
    return undefined;
  }
  if (aligned.snoozed_until) {
    return { kind: 'snoozed', scheduledAt, dueAt: getDueTime(occurrence) };
  }
  const times = { scheduledAt, dueAt: planned.scheduledAt };
  if (occurrence.status === 'scheduled') {
    return { kind: 'moved', ...times };
  }
  if (planned.scheduledAt <= now) {
    return undefined;
  }
  return isOpen(aligned)
    ? { kind: 'restarted', ...times }
    : { kind: getWithheldKind(occurrence), ...times, key: planned.key };
}
