import { MORNING_TIME } from '../calendar/defaultTimes';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
} from '../time';
import { createPlannedOccurrence, isUnconfirmed } from './occurrences';
import { getItemExpiryTime, type ReminderItem } from './reminderList';
import { planSteps, type Step, type StepContext } from './stepPlan';

/** Until then, the next morning is that of the same date. */
const NIGHT_END_TIME = '06:00';

export function getNextMorning(instant: number): number {
  const dayCount = getLocalTime(instant) < NIGHT_END_TIME ? 0 : 1;
  return combineDateAndTime(
    addDays(getLocalDate(instant), dayCount),
    MORNING_TIME,
  );
}

/** Returns why nothing would be sent after a snooze of `items` that ends at `until`, or null if something would. */
export function findSnoozeSkipReason(
  items: ReminderItem[],
  until: number,
  context: StepContext,
): Step['skipReason'] {
  const reasons = items.flatMap(item => {
    const { deliveries } =
      item.occurrence ?? createPlannedOccurrence(item.reminder, item);
    const period = { startAt: until, expiresAt: getItemExpiryTime(item) };
    return deliveries
      .filter(isUnconfirmed)
      .flatMap(recipient =>
        planSteps(item.reminder, { ...period, recipient }, context),
      )
      .map(step => step.skipReason);
  });
  return reasons.includes(null) ? null : (reasons[0] ?? null);
}
