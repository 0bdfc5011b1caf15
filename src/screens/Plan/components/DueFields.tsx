import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {
  Button,
  ChipButton,
  ChipRow,
  Column,
  DateTimeField,
  IconButton,
  Row,
  Text,
} from '@/components';
import { suggestReminderTime } from '@/domain/calendar/defaultTimes';
import { toDueFields, type DueValue } from '@/domain/tasks/task';
import { getLocalDate, getLocalTime } from '@/domain/time';
import { listDuePresets } from '@/text/planner/tasks';

interface DueFieldsProps {
  value: DueValue | null;
  now: number;
  onChange(due: DueValue | null): void;
}

export function DueFields({ value, now, onChange }: DueFieldsProps) {
  const presets = [
    { label: 'None', date: undefined },
    ...listDuePresets(getLocalDate(now)),
  ];
  const changeDate = (date: string | undefined) =>
    onChange(date ? { date, time: value?.time ?? null } : null);
  const changeTime = (time: string | null) =>
    onChange(value && { ...value, time });
  return (
    <Column gap={0}>
      <Text variant="label" color="muted">
        Due date
      </Text>
      <ChipRow>
        {presets.map(({ label, date }) => (
          <ChipButton
            key={label}
            label={label}
            isSelected={date === value?.date}
            onPress={() => changeDate(date)}
          />
        ))}
      </ChipRow>
      {value && (
        <Row wraps gap={8}>
          <DateTimeField
            mode="date"
            label="Due date"
            value={value.date}
            onChange={changeDate}
          />
          {value.time ? (
            <Row gap={0}>
              <DateTimeField
                mode="time"
                label="Due time"
                value={value.time}
                onChange={changeTime}
              />
              <IconButton
                icon={X}
                variant="plain"
                label="Remove time"
                onPress={() => changeTime(null)}
              />
            </Row>
          ) : (
            <Button
              isCompact
              variant="secondary"
              icon={Clock}
              label="Add time"
              onPress={() =>
                changeTime(
                  getLocalTime(suggestReminderTime(toDueFields(value), now)),
                )
              }
            />
          )}
        </Row>
      )}
    </Column>
  );
}
