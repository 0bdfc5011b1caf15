import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ChipProps } from '@/components';
import { hasAttempts } from '@/domain/reminders/occurrences';
import type { Step } from '@/domain/reminders/stepPlan';
import type { Occurrence } from '@/services/api/types';
import {
  describeLastSend,
  describeNextStep,
} from '@/text/reminders/deliveries';

export const PAUSED_CHIP: ChipProps = { label: 'Paused', icon: Pause };

/** The status, or the next step of an occurrence that is escalating. */
export function getProgressChipProps(
  occurrence: Occurrence,
  [nextStep]: Step[],
  now: number,
): ChipProps {
  const chip = getStatusChipProps(occurrence);
  return occurrence.status === 'sending'
    ? { ...chip, label: describeNextStep(nextStep, now) }
    : chip;
}

/** An exhausted occurrence has no attempts only after they have been deleted as too old. */
function wasAnyoneReached(occurrence: Occurrence): boolean {
  const summary = occurrence.delivery_summary;
  return summary
    ? summary.unreached_count < summary.recipient_count
    : !hasAttempts(occurrence) || describeLastSend(occurrence) !== null;
}

export function getStatusChipProps(occurrence: Occurrence): ChipProps {
  switch (occurrence.status) {
    case 'scheduled':
      return {
        label: occurrence.snoozed_until ? 'Snoozed' : 'Moved',
        tone: 'warning',
        icon: AlarmClock,
      };
    case 'sending':
      return { label: 'Waiting', tone: 'warning' };
    case 'acknowledged':
      return { label: 'Confirmed', tone: 'green', icon: Check };
    case 'exhausted':
      return {
        label: wasAnyoneReached(occurrence) ? 'No answer' : 'Not sent',
        tone: 'danger',
      };
    case 'missed':
      return { label: 'Missed', tone: 'danger' };
    case 'cancelled':
      return { label: 'Skipped' };
    case 'paused':
      return PAUSED_CHIP;
  }
}
