import { addDays, getLocalDate, getLocalTime } from '../../time';
import type { DueValue } from '../task';
import type { DatePhrase } from './datePhrases';
import { findFirstRepeatDate } from './repeatPhrases';

const EARLIEST_MORNING_TIME = '07:00';
const MORNING_PATTERN =
  /\b(?:wake|get up|alarm|breakfast|mornings?|sunrise)\b/i;
const EVENING_PATTERN =
  /\b(?:dinner|supper|drinks|party|pub|bed|bedtime|movie|film|cinema|concert|gig|evenings?|nights?|nightly|tonight)\b/i;

interface DueParts {
  date?: string | null;
  timePhrase?: DatePhrase;
  rule?: string;
}

/** Combines what `text` states into a deadline. A time without a date is its next occurrence. */
export function resolveDue(
  text: string,
  { date, timePhrase, rule }: DueParts,
  now: number,
): DueValue | null {
  if (!date && !timePhrase && !rule) {
    return null;
  }
  const today = getLocalDate(now);
  const currentTime = getLocalTime(now);
  let time = timePhrase?.time ?? null;
  if (time && timePhrase?.isMeridiemUnknown) {
    const isToday = !rule && (date ?? today) === today;
    time = chooseMeridiem(time, text, isToday ? currentTime : null);
  }
  const earliestDate =
    date ?? (time && time <= currentTime ? addDays(today, 1) : today);
  return {
    date: rule ? findFirstRepeatDate(rule, earliestDate) : earliestDate,
    time,
  };
}

/** Returns the likelier reading of "at 6". `currentTime` is null unless the task is due today. */
function chooseMeridiem(
  morningTime: string,
  text: string,
  currentTime: string | null,
): string {
  if (MORNING_PATTERN.test(text)) {
    return morningTime;
  }
  const [hour, minute] = morningTime.split(':');
  const afternoonTime = `${Number(hour) + 12}:${minute}`;
  const isOnlyAfternoonLeft =
    currentTime !== null &&
    morningTime <= currentTime &&
    currentTime < afternoonTime;
  return morningTime < EARLIEST_MORNING_TIME ||
    isOnlyAfternoonLeft ||
    EVENING_PATTERN.test(text)
    ? afternoonTime
    : morningTime;
}
