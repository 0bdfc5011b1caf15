import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { planRemainingBackups } from './backups';
import type { Delivery } from './occurrences';
import { planRemainingSteps, type Step, type StepContext } from './stepPlan';

/** Returns the steps that will still be sent to one recipient, or to all and their backups, earliest first. */
export function listRemainingSteps(
  reminder: Reminder,
  occurrence: Occurrence,
  context: StepContext,
  onlyDelivery?: Delivery,
): Step[] {
  const backupPlans = onlyDelivery
    ? []
    : planRemainingBackups(reminder, occurrence, context);
  const steps = (onlyDelivery ? [onlyDelivery] : occurrence.deliveries)
    .flatMap(delivery =>
      planRemainingSteps(reminder, occurrence, delivery, context),
    )
    .concat(backupPlans.flatMap(plan => plan.steps))
    .filter(step => step.skipReason === null);
  return sortByNumber(steps, step => step.dueAt);
}
