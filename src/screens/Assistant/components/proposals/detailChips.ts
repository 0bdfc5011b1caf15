import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import Siren from 'lucide-react-native/icons/siren';
import type { ChipProps } from '@/components';
import { describeRepeatRule } from '@/text/repeatRules';

export const URGENT_CHIP: ChipProps = {
  icon: Siren,
  tone: 'danger',
  label: 'Urgent',
};

export function buildDateChip(label: string): ChipProps {
  return { icon: Calendar, label };
}

export function buildRepeatChip(
  rule: string | null,
  startDate: string,
): ChipProps | false {
  return (
    rule !== null && {
      icon: Repeat,
      label: describeRepeatRule(rule, startDate),
    }
  );
}
