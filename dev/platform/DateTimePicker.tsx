import { useState } from 'react';
import { Button, Sheet } from '@/components';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { useTheme } from '@/theme';

export function DateTimePicker({
  mode,
  title,
  value,
  onSelect,
  onClose,
}: DateTimePickerProps) {
  const { colors, colorScheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        onChange={event => setSelectedValue(event.target.value)}
        style={{
          padding: 16,
          border: 0,
          borderRadius: 14,
          background: colors.inset,
          color: colors.text,
          colorScheme,
          fontSize: 22,
        }}
      />
      <Button label="Done" onPress={() => onSelect(selectedValue || value)} />
    </Sheet>
  );
}
