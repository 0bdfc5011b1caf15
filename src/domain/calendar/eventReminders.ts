// The owner's reminder keeps one wall-clock offset from each start of its event. A negative offset is earlier.
import {
  findOccurrenceFrom,
  getUntilDate,
  joinRule,
  listOccurrences,
  splitRule,
  WEEKDAY_CODES,
  type RuleParts,
  type Schedule,
} from '../recurrence';
import { addDays, DAY_MS, fromWallClock, toWallClock } from '../time';
import { DAYS_PER_WEEK } from './dateRanges';
import { getEventDurationMs, type EventTimes } from './eventSeries';

/** Enough for a monthly rule to reach every month, and for a yearly one to reach a leap year. */
const COMPARED_OCCURRENCE_COUNT = 13;

/** Returns the schedule of the event's wall-clock starts. */
function getWallClockSchedule(event: EventTimes): Schedule {
  return {
    startAt: toWallClock(Date.parse(event.start_at), event.time_zone),
    timeZone: 'UTC',
    repeatRule: event.repeat_rule,
  };
}

/** An all-day event has the same dates in every zone, so its reminder stays in the owner's. */
function getReminderZone(event: EventTimes, ownerZone: string): string {
  return event.is_all_day ? ownerZone : event.time_zone;
}

/** Returns the offset of `reminder` from the first occurrence that ends after the reminder's start. */
export function getReminderOffsetMs(
  event: EventTimes,
  reminder: Schedule,
): number {
  const schedule = getWallClockSchedule(event);
  const dueAt = toWallClock(
    reminder.startAt,
    getReminderZone(event, reminder.timeZone),
  );
  const earliestStart = dueAt - getEventDurationMs(event) + 1;
  return (
    dueAt - (findOccurrenceFrom(schedule, earliestStart) ?? schedule.startAt)
  );
}

/** Returns undefined if no rule has the shifted dates, as for the day before each first Monday. */
export function findReminderSchedule(
  event: EventTimes,
  offsetMs: number,
  ownerZone: string,
): Schedule | undefined {
  const listTimes = (schedule: Schedule) =>
    listOccurrences(
      schedule,
      schedule.startAt,
      Infinity,
      COMPARED_OCCURRENCE_COUNT,
    );
  const eventSchedule = getWallClockSchedule(event);
  const eventTimes = listTimes(eventSchedule);
  const expectedTimes = eventTimes.map(time => time + offsetMs);
  const firstStart = eventTimes[0] ?? eventSchedule.startAt;
  const dueAt = firstStart + offsetMs;
  const dayCount = Math.floor(dueAt / DAY_MS) - Math.floor(firstStart / DAY_MS);
  const repeatRule =
    event.repeat_rule &&
    listShiftedRules(event.repeat_rule, dayCount).find(
      rule =>
        listTimes({
          ...eventSchedule,
          startAt: dueAt,
          repeatRule: rule,
        }).join() === expectedTimes.join(),
    );
  const timeZone = getReminderZone(event, ownerZone);
  return repeatRule === undefined
    ? undefined
    : { startAt: fromWallClock(dueAt, timeZone), timeZone, repeatRule };
}

/** Returns the candidates for a rule whose dates are `dayCount` days after those of `rule`. */
function listShiftedRules(rule: string, dayCount: number): string[] {
  const parts = splitRule(rule);
  const untilDate = getUntilDate(parts);
  parts.UNTIL = untilDate && addDays(untilDate, dayCount).replaceAll('-', '');
  if (parts.FREQ === 'WEEKLY' && parts.BYDAY) {
    const weekdays = parts.BYDAY;
    parts.BYDAY = WEEKDAY_CODES.filter((_code, index) =>
      weekdays.includes(WEEKDAY_CODES.at((index - dayCount) % DAYS_PER_WEEK)!),
    ).join();
  }
  const monthDayVariants: RuleParts[] = [
    {},
    { BYMONTH: undefined, BYMONTHDAY: undefined },
    { BYMONTH: undefined, BYMONTHDAY: '-1' },
  ];
  return monthDayVariants.map(variant => joinRule({ ...parts, ...variant }));
}
