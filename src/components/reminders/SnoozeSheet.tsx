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
import {
  findSnoozeSkipReason,
  getNextMorning,
} from '@/domain/reminders/snooze';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
} from '@/domain/time';
import { findSnoozeError } from '@/forms/snoozeError';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectSnoozeResult,
  snoozeOpenOccurrences,
  type SnoozeResult,
} from '@/redux/reminders/occurrences';
import { selectStepContext } from '@/redux/reminders/stepContext';
import { formatDateAndTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';
import { SKIP_REASON_TEXTS } from '@/text/reminders/deliveries';

export function SnoozeSheet({
  items,
  onClose,
}: {
  items: ReminderItem[];
  onClose(): void;
}) {
  const { accountSync, store } = useServices();
  const context = useAppSelector(selectStepContext);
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
  const customWarning = !customError && describeSkippedSteps(customUntil);

  function describeSkippedSteps(until: number): string | null {
    const reason = findSnoozeSkipReason(items, until, context);
    return reason && `Won’t be sent: ${SKIP_REASON_TEXTS[reason]}`;
  }

  async function snoozeUntil(until: number): Promise<void> {
    onClose();
    store.dispatch(snoozeOpenOccurrences(items, until));
    await accountSync.syncNow();
    const messages: Record<SnoozeResult, string> = {
      snoozed: `Snoozed: ${formatDateAndTime(until, now)}`,
      unsent: 'Snoozed only on this phone until it connects',
      closed: 'Not snoozed: it has ended or moved',
      rejected: 'The snooze wasn’t saved',
    };
    showToast(messages[selectSnoozeResult(store.getState(), items)]);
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
            subtitle={describeSkippedSteps(until)}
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
      {customWarning ? (
        <Text variant="caption" color="warning">
          {customWarning}
        </Text>
      ) : null}
      <Button
        label="Snooze until then"
        disabled={customError !== undefined}
        onPress={() => snoozeUntil(customUntil)}
      />
    </Sheet>
  );
}
