import { ChipButton, ChipRow, Column } from '@/components';

const DAY_MINUTES = 24 * 60;
const TIMED_OPTIONS = [
  { minutes: 0, label: 'At the start' },
  { minutes: 10, label: '10 min before' },
  { minutes: 30, label: '30 min before' },
  { minutes: 60, label: '1 hour before' },
  { minutes: DAY_MINUTES, label: '1 day before' },
];
const ALL_DAY_OPTIONS = [
  { minutes: 0, label: 'That morning' },
  { minutes: DAY_MINUTES, label: '1 day before' },
  { minutes: 7 * DAY_MINUTES, label: '1 week before' },
];

interface LeadTimePickerProps {
  isAllDay: boolean;
  value: number;
  onChange(minutes: number): void;
}

export function LeadTimePicker({
  isAllDay,
  value,
  onChange,
}: LeadTimePickerProps) {
  return (
    <Column flex={1}>
      <ChipRow>
        {(isAllDay ? ALL_DAY_OPTIONS : TIMED_OPTIONS).map(
          ({ minutes, label }) => (
            <ChipButton
              key={label}
              label={label}
              isSelected={minutes === value}
              onPress={() => onChange(minutes)}
            />
          ),
        )}
      </ChipRow>
    </Column>
  );
}
