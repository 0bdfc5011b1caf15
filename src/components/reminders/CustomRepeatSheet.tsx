import { useState } from 'react';
import { Button, Sheet } from '..';
import { describeRepeatRule } from '@/text/repeatRules';
import { RepeatEndFields } from './RepeatEndFields';
import { RepeatPatternFields } from './RepeatPatternFields';

interface CustomRepeatSheetProps {
  initialRule: string;
  startDate: string;
  onChange(rule: string): void;
  onClose(): void;
}

export function CustomRepeatSheet({
  initialRule,
  startDate,
  onChange,
  onClose,
}: CustomRepeatSheetProps) {
  const [rule, setRule] = useState(initialRule);
  const fieldProps = { rule, startDate, onChange: setRule };

  function saveRule(): void {
    onClose();
    onChange(rule);
  }

  return (
    <Sheet
      title="Custom repeat"
      message={describeRepeatRule(rule, startDate)}
      onClose={onClose}
    >
      <RepeatPatternFields allowsHourly={false} {...fieldProps} />
      <RepeatEndFields {...fieldProps} />
      <Button label="Set repeat" onPress={saveRule} />
    </Sheet>
  );
}
