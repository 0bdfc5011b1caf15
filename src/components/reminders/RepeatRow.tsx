import Repeat from 'lucide-react-native/icons/repeat';
import { Icon, OptionRow } from '..';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeRepeatRule } from '@/text/repeatRules';
import { CustomRepeatSheet } from './CustomRepeatSheet';

export const PRESET_RULES = [
  'FREQ=DAILY',
  'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
  'FREQ=WEEKLY',
  'FREQ=MONTHLY',
  'FREQ=YEARLY',
];
const CUSTOM = 'custom';

interface RepeatRowProps {
  value: string | null;
  startDate: string;
  /** Replaces the description of `value`. */
  valueText?: string;
  onChange(rule: string | null): void;
}

export function RepeatRow({
  value,
  startDate,
  valueText,
  onChange,
}: RepeatRowProps) {
  const customSheet = useDisclosure();
  const describeRule = (rule: string | null) =>
    rule ? describeRepeatRule(rule, startDate) : 'Never';
  const presets = [null, ...PRESET_RULES];
  return (
    <>
      <OptionRow
        title="Repeat"
        leading={<Icon icon={Repeat} />}
        options={[
          ...presets.map(rule => ({ value: rule, title: describeRule(rule) })),
          { value: CUSTOM, title: 'Custom…' },
        ]}
        value={presets.includes(value) ? value : CUSTOM}
        valueText={valueText ?? describeRule(value)}
        onChange={rule =>
          rule === CUSTOM ? customSheet.open() : onChange(rule)
        }
      />
      {customSheet.isOpen && (
        <CustomRepeatSheet
          initialRule={value ?? 'FREQ=WEEKLY'}
          startDate={startDate}
          onChange={onChange}
          onClose={customSheet.close}
        />
      )}
    </>
  );
}
