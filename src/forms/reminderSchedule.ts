// The schedule part of the reminder editor.
import {
  moveStartToNextOccurrence,
  type OccurrenceKey,
  type TimeSlot,
} from '@/domain/recurrence';
import { isHourlyRule, MAX_COUNT, splitRule } from '@/domain/repeatRules';
import {
  findPlannedOccurrence,
  getReminderSchedule,
  listPlannedOccurrences,
  type ScheduleFields,
} from '@/domain/reminders/schedule';
import { isWithheld, type TodayChange } from '@/domain/reminders/todayChanges';
import {
  getRepeatEnd,
  moveRepeatEnd,
  replaceRepeatPattern,
  setRepeatEnd,
  type RepeatEnd,
} from '@/domain/repeatEnd';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  toIsoInstant,
} from '@/domain/time';

export const MAX_TIMES_PER_DAY = 12;

export interface ScheduleValues {
  /** The only date, or the first date of a repeat. */
  date: string;
  /** At least one, in ascending order. */
  timesOfDay: TimeSlot[];
  timeZone: string;
  repeatRule: string | null;
}

export interface ScheduleContext {
  now: number;
  /** The schedule that is being edited, if any. */
  savedSchedule?: ScheduleFields;
}

export function createScheduleValues(fields: ScheduleFields): ScheduleValues {
  const startAt = Date.parse(fields.due_at);
  return {
    date: getLocalDate(startAt, fields.time_zone),
    timesOfDay:
      fields.times_of_day.length > 0
        ? fields.times_of_day
        : [{ slot: 0, time: getLocalTime(startAt, fields.time_zone) }],
    timeZone: fields.time_zone,
    repeatRule: fields.repeat_rule,
  };
}

/** The schedule starts at the first time of its date that has not passed, or that it already had. */
export function toScheduleFields(
  { date, timesOfDay, timeZone, repeatRule }: ScheduleValues,
  { now, savedSchedule }: ScheduleContext,
): ScheduleFields {
  const first =
    timesOfDay.find(
      ({ slot, time }) =>
        combineDateAndTime(date, time, timeZone) >= now ||
        (savedSchedule &&
          findPlannedOccurrence(savedSchedule, { local_date: date, slot })),
    ) ?? timesOfDay[0]!;
  const startAt = combineDateAndTime(date, first.time, timeZone);
  const isDefaultTime =
    timesOfDay.length === 1 &&
    first.slot === 0 &&
    first.time === getLocalTime(startAt, timeZone);
  return {
    due_at: toIsoInstant(startAt),
    time_zone: timeZone,
    repeat_rule: repeatRule,
    times_of_day: isDefaultTime || isHourlyRule(repeatRule) ? [] : timesOfDay,
  };
}

/** Returns whether the schedule gains an occurrence in the past. A saved repeat applies only from now on. */
export function hasPassedTime(
  values: ScheduleValues,
  context: ScheduleContext,
): boolean {
  const { now, savedSchedule } = context;
  if (savedSchedule && values.repeatRule) {
    return false;
  }
  return listPlannedOccurrences(
    toScheduleFields(values, context),
    0,
    now,
    MAX_TIMES_PER_DAY,
  ).some(
    ({ key, scheduledAt }) =>
      !savedSchedule ||
      findPlannedOccurrence(savedSchedule, key)?.scheduledAt !== scheduledAt,
  );
}

export function getEndKind({
  repeatRule,
  date,
}: ScheduleValues): RepeatEnd['kind'] {
  return repeatRule ? getRepeatEnd(repeatRule, date).kind : 'never';
}

/** A repeat that lasts a number of days keeps that number. */
export function changeDate(
  values: ScheduleValues,
  date: string,
  endKind = getEndKind(values),
): ScheduleValues {
  const { repeatRule } = values;
  return {
    ...values,
    date,
    repeatRule:
      repeatRule && endKind === 'days'
        ? moveRepeatEnd(repeatRule, values.date, date)
        : repeatRule,
  };
}

/**
 * COUNT applies from the start, so more or fewer occurrences a day would also count for the past days.
 * Such an edit moves the start to the latest occurrence, and keeps the number that remain.
 */
export function keepRemainingCount(
  previous: ScheduleValues,
  updated: ScheduleValues,
  context: ScheduleContext,
): ScheduleValues {
  const hasCount = ({ repeatRule }: ScheduleValues) =>
    'COUNT' in splitRule(repeatRule ?? '');
  const hasSameFrequency =
    updated.timesOfDay.length === previous.timesOfDay.length &&
    removeEnd(updated).repeatRule === removeEnd(previous).repeatRule;
  if (
    !context.savedSchedule ||
    hasSameFrequency ||
    ![previous, updated].every(hasCount)
  ) {
    return updated;
  }
  const countOccurrences = (values: ScheduleValues, from: number, to: number) =>
    listPlannedOccurrences(toScheduleFields(values, context), from, to).length;
  const remainingCount = countOccurrences(previous, context.now, Infinity);
  if (remainingCount === 0) {
    return updated;
  }
  const restarted = startAtLatestOccurrence(removeEnd(updated), context);
  const count = Math.min(
    remainingCount + countOccurrences(restarted, 0, context.now),
    MAX_COUNT,
  );
  return {
    ...restarted,
    repeatRule: setRepeatEnd(restarted.repeatRule!, restarted.date, {
      kind: 'times',
      count,
    }),
  };
}

/** Sets the time of `slot`, or adds it. A time that another slot has is not added twice. */
export function changeTime(
  values: ScheduleValues,
  entry: TimeSlot,
  context: ScheduleContext,
): ScheduleValues {
  const others = values.timesOfDay.filter(({ slot }) => slot !== entry.slot);
  const timesOfDay = others.some(({ time }) => time === entry.time)
    ? others
    : [...others, entry].sort((first, second) =>
        first.time.localeCompare(second.time),
      );
  const updated = { ...values, timesOfDay };
  return context.savedSchedule && values.repeatRule
    ? updated
    : postponePassedDay(updated, context.now);
}

/** An added time takes the slot of a removed one, so that replacing a time is the same as changing it. */
export function findUnusedSlot(usedSlots: { slot: number }[]): number {
  const slots = new Set(usedSlots.map(({ slot }) => slot));
  let slot = 0;
  while (slots.has(slot)) {
    slot += 1;
  }
  return slot;
}

/** An hourly rule has fixed slots, and a new slot would lose the skip or confirmation of a later date. */
export function canReplaceWithheldSlots(
  { repeatRule }: ScheduleValues,
  changes: TodayChange[],
  occurrences: OccurrenceKey[],
): boolean {
  const keys = changes.filter(isWithheld).map(({ key }) => key);
  const hasLaterOccurrence = ({ local_date, slot }: OccurrenceKey) =>
    occurrences.some(
      other => other.slot === slot && other.local_date > local_date,
    );
  return (
    keys.length > 0 &&
    !isHourlyRule(repeatRule) &&
    !keys.some(hasLaterOccurrence)
  );
}

/** Gives each time that a confirmation or skip would withhold a slot without history, so that it is sent. */
export function replaceWithheldSlots(
  values: ScheduleValues,
  changes: TodayChange[],
  occurrences: { slot: number }[],
): ScheduleValues {
  const withheldSlots = changes.filter(isWithheld).map(({ key }) => key.slot);
  const timesOfDay = [...values.timesOfDay];
  timesOfDay.forEach(({ slot, time }, index) => {
    if (withheldSlots.includes(slot)) {
      timesOfDay[index] = {
        slot: findUnusedSlot([...timesOfDay, ...occurrences]),
        time,
      };
    }
  });
  return { ...values, timesOfDay };
}

export function changeRepeatRule(
  values: ScheduleValues,
  repeatRule: string | null,
): ScheduleValues {
  const timesOfDay = isHourlyRule(repeatRule)
    ? values.timesOfDay.slice(0, 1)
    : values.timesOfDay;
  return { ...values, repeatRule, timesOfDay };
}

function removeEnd(values: ScheduleValues): ScheduleValues {
  const { repeatRule } = values;
  return {
    ...values,
    repeatRule: repeatRule && replaceRepeatPattern(null, repeatRule),
  };
}

function startAtLatestOccurrence(
  values: ScheduleValues,
  context: ScheduleContext,
): ScheduleValues {
  const fields = toScheduleFields(values, context);
  const latest = listPlannedOccurrences(fields, 0, context.now).at(-1);
  if (!latest) {
    return values;
  }
  const { key, scheduledAt } = latest;
  const { repeatRule } = moveStartToNextOccurrence(
    getReminderSchedule(fields),
    scheduledAt,
  );
  const timesOfDay = isHourlyRule(repeatRule)
    ? [{ slot: 0, time: getLocalTime(scheduledAt, values.timeZone) }]
    : values.timesOfDay;
  return { ...values, date: key.local_date, timesOfDay, repeatRule };
}

/** As in an alarm clock, times that have all passed today mean tomorrow. */
function postponePassedDay(
  values: ScheduleValues,
  now: number,
): ScheduleValues {
  const { date, timesOfDay, timeZone } = values;
  const hasPassed =
    date === getLocalDate(now, timeZone) &&
    timesOfDay.every(
      ({ time }) => combineDateAndTime(date, time, timeZone) < now,
    );
  return hasPassed ? changeDate(values, addDays(date, 1)) : values;
}
