import { sortByNumber } from '@/domain/collections';
import { planRemainingBackups } from '@/domain/reminders/backups';
import type { Delivery } from '@/domain/reminders/occurrences';
import { planRemainingSteps, type Step } from '@/domain/reminders/stepPlan';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectStepContext } from '@/redux/reminders/stepContext';
import type { Occurrence } from '@/services/api/types';
import { useAppSelector } from '../useStore';

/** Returns the steps that will still be sent to one recipient, or to all and their backups, earliest first. */
export function useRemainingSteps(
  occurrence: Occurrence | undefined,
  onlyDelivery?: Delivery,
): Step[] {
  const context = useAppSelector(selectStepContext);
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, occurrence?.reminder_id),
  );
  if (!occurrence || !reminder) {
    return [];
  }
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
