import type { Delivery } from '@/domain/reminders/occurrences';
import { listRemainingSteps } from '@/domain/reminders/remainingSteps';
import type { Step } from '@/domain/reminders/stepPlan';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectStepContext } from '@/redux/reminders/stepContext';
import type { Occurrence } from '@/services/api/types';
import { useAppSelector } from '../useStore';

export function useRemainingSteps(
  occurrence: Occurrence | undefined,
  onlyDelivery?: Delivery,
): Step[] {
  const context = useAppSelector(selectStepContext);
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, occurrence?.reminder_id),
  );
  return occurrence && reminder
    ? listRemainingSteps(reminder, occurrence, context, onlyDelivery)
    : [];
}
