import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  DateTimeField,
  FieldError,
  ListRow,
  Row,
  Sheet,
  showToast,
  Text,
} from '..';
import {
  getItemExpiryTime,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { getNextMorning } from '@/domain/reminders/snooze';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
} from '@/domain/time';
import { findSnoozeError } from '@/forms/snoozeError';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import { snoozeOpenOccurrences } from '@/redux/reminders/occurrences';
import { formatDateAndTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';

export function SnoozeSheet({
  items,
  onClose,
}: {
  items: ReminderItem[];
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const startAt = Math.max(now, ...items.map(item => item.dueAt));
  const nextOccurrenceAt = Math.min(...items.map(getItemExpiryTime));
  const presets = [
    { title: '10 minutes', until: startAt + 10 * MINUTE_MS },
    { title: '1 hour', until: startAt + HOUR_MS },
    { title: '3 hours', until: startAt + 3 * HOUR_MS },
    { title: 'Next morning', until: getNextMorning(startAt) },
  ].filter(preset => preset.until < nextOccurrenceAt);

  const [date, setDate] = useState(getLocalDate(startAt + HOUR_MS / 2));
  const [time, setTime] = useState(getLocalTime(startAt + HOUR_MS / 2));
  const customUntil = combineDateAndTime(date, time);
  const customError = findSnoozeError(customUntil, now, nextOccurrenceAt);

  function snoozeUntil(until: number): void {
    onClose();
    showToast(
      dispatch(snoozeOpenOccurrences(items, until))
        ? `Snoozed: ${formatDateAndTime(until, now)}`
        : 'Not snoozed: it no longer needs an answer',
    );
  }

  return (
    <Sheet
      title="Snooze"
      message={formatNames(items.map(item => item.reminder.title))}
      onClose={onClose}
    >
      <View>
        {presets.map(({ title, until }) => (
          <ListRow
            key={title}
            title={title}
            value={formatDateAndTime(until, now)}
            onPress={() => snoozeUntil(until)}
          />
        ))}
      </View>
      <Text variant="label" color="muted">
        Or choose a time
      </Text>
      <Row wraps>
        <DateTimeField
          mode="date"
          label="Snooze date"
          value={date}
          onChange={setDate}
        />
        <DateTimeField
          mode="time"
          label="Snooze time"
          value={time}
          onChange={setTime}
        />
      </Row>
      <FieldError message={customError} />
      <Button
        label="Snooze until then"
        disabled={customError !== undefined}
        onPress={() => snoozeUntil(customUntil)}
      />
    </Sheet>
  );
}
