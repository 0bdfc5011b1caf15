import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Slash from 'lucide-react-native/icons/slash';
import X from 'lucide-react-native/icons/x';
import type { ChipProps } from '@/components';
import type { OutcomeKind } from '@/domain/reminders/outcomes';
import { PAUSED_CHIP } from './occurrenceAppearance';

export type FinalOutcomeKind = Exclude<OutcomeKind, 'pending'>;

export const OUTCOME_CHIPS: Record<FinalOutcomeKind, ChipProps> = {
  confirmed: { label: 'Confirmed', tone: 'green', icon: Check },
  late: { label: 'Late', tone: 'warning', icon: Clock },
  missed: { label: 'Missed', tone: 'danger', icon: X },
  confirmed_by_other: { label: 'By others', icon: Check },
  paused: PAUSED_CHIP,
  skipped: { label: 'Skipped', icon: Minus },
  not_sent: { label: 'Not sent', tone: 'orange', icon: Slash },
};
