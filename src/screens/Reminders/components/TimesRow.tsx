import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  ActionSheet,
  ChipButton,
  ChipRow,
  Column,
  DateTimeDialog,
  Icon,
  Row,
} from '@/components';
import type { TimeSlot } from '@/domain/recurrence';
import { combineDateAndTime, getLocalTime, HOUR_MS } from '@/domain/time';
import { findUnusedSlot } from '@/forms/reminderSchedule';
import { formatClockTime } from '@/text/dates';

const SUGGESTED_SPACING_MS = 6 * HOUR_MS;

interface TimesRowProps {
  value: TimeSlot[];
  maxCount: number;
  onChange(entry: TimeSlot): void;
  onRemove(entry: TimeSlot): void;
}

export function TimesRow({
  value,
  maxCount,
  onChange,
  onRemove,
}: TimesRowProps) {
  const [menuEntry, setMenuEntry] = useState<TimeSlot | null>(null);
  const [pickedEntry, setPickedEntry] = useState<TimeSlot | null>(null);

  function addTime(): void {
    const lastTime = combineDateAndTime(
      '1970-01-01',
      value.at(-1)!.time,
      'UTC',
    );
    setPickedEntry({
      slot: findUnusedSlot(value),
      time: getLocalTime(lastTime + SUGGESTED_SPACING_MS, 'UTC'),
    });
  }

  return (
    <Row>
      <Icon icon={Clock} />
      <Column flex={1}>
        <ChipRow>
          {value.map(entry => (
            <ChipButton
              key={entry.slot}
              isLarge
              tone="accent"
              label={formatClockTime(entry.time)}
              accessibilityLabel={`Time, ${formatClockTime(entry.time)}`}
              onPress={() =>
                value.length > 1 ? setMenuEntry(entry) : setPickedEntry(entry)
              }
            />
          ))}
          {value.length < maxCount && (
            <ChipButton
              isLarge
              icon={Plus}
              label={value.length === 1 ? 'Add a time' : ''}
              accessibilityLabel="Add a time"
              onPress={addTime}
            />
          )}
        </ChipRow>
      </Column>
      {menuEntry && (
        <ActionSheet
          title={formatClockTime(menuEntry.time)}
          onClose={() => setMenuEntry(null)}
          actions={[
            {
              title: 'Change',
              icon: Pencil,
              run: () => setPickedEntry(menuEntry),
            },
            {
              title: 'Remove',
              icon: Trash,
              tone: 'danger',
              run: () => onRemove(menuEntry),
            },
          ]}
        />
      )}
      {pickedEntry && (
        <DateTimeDialog
          mode="time"
          label={
            value.some(({ slot }) => slot === pickedEntry.slot)
              ? 'Time'
              : 'Add a time'
          }
          value={pickedEntry.time}
          onChange={time => onChange({ ...pickedEntry, time })}
          onClose={() => setPickedEntry(null)}
        />
      )}
    </Row>
  );
}
