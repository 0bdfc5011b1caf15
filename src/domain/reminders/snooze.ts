import { MORNING_TIME } from '../calendar/defaultTimes';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
} from '../time';

/** Until then, the next morning is that of the same date. */
const NIGHT_END_TIME = '06:00';

export function getNextMorning(instant: number): number {
  const dayCount = getLocalTime(instant) < NIGHT_END_TIME ? 0 : 1;
  return combineDateAndTime(
    addDays(getLocalDate(instant), dayCount),
    MORNING_TIME,
  );
}
