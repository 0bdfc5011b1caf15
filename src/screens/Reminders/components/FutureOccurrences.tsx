import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  RowCard,
  showToast,
} from '@/components';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { findNextTime } from '@/domain/reminders/schedule';
import { getLocalDate } from '@/domain/time';
import { useAppDispatch } from '@/hooks/useStore';
import {
  restoreOccurrence,
  skipOccurrence,
} from '@/redux/reminders/occurrences';
import type { Occurrence, Reminder } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { CHANNEL_TEXTS } from '@/text/deliveries';
import { OccurrenceButtons } from '@/components/reminders/OccurrenceButtons';

interface FutureOccurrencesProps {
  reminder: Reminder;
  occurrences: Occurrence[];
  now: number;
}

export function NextOccurrenceCard({
  reminder,
  occurrences,
  now,
  onSnooze,
}: FutureOccurrencesProps & { onSnooze(item: ReminderItem): void }) {
  const dispatch = useAppDispatch();
  const nextTime = findNextTime(reminder, occurrences, now);
  if (nextTime === undefined) {
    return null;
  }
  const item = { reminder, scheduledAt: nextTime, dueAt: nextTime };
  const row = (
    <ListRow
      title={`Next: ${formatDateAndTime(nextTime, now)}`}
      subtitle={reminder.channels
        .map(channel => CHANNEL_TEXTS[channel].shortName)
        .join(' › ')}
      leading={<IconTile icon={CalendarClock} tone="neutral" />}
      trailing={
        reminder.repeat_rule !== null && (
          <Button
            variant="text"
            label="Skip"
            onPress={() =>
              showToast('Skipped once', dispatch(skipOccurrence(item)))
            }
          />
        )
      }
    />
  );
  // Confirming a repeat a day early would silently cancel that day's reminder.
  if (
    reminder.repeat_rule !== null &&
    getLocalDate(nextTime) > getLocalDate(now)
  ) {
    return <RowCard>{row}</RowCard>;
  }
  return (
    <Card>
      {row}
      <OccurrenceButtons item={item} onSnooze={onSnooze} />
    </Card>
  );
}

export function SkippedOccurrences({
  reminder,
  occurrences,
  now,
}: FutureOccurrencesProps) {
  const dispatch = useAppDispatch();
  return occurrences.map(({ id, scheduled_at }) => {
    const scheduledAt = Date.parse(scheduled_at);
    return (
      <RowCard key={id}>
        <ListRow
          title={formatDateAndTime(scheduledAt, now)}
          subtitle="Skipped"
          leading={<IconTile icon={CalendarOff} tone="neutral" />}
          trailing={
            <Button
              variant="text"
              label="Restore"
              onPress={() =>
                dispatch(restoreOccurrence({ reminder, scheduledAt }))
              }
            />
          }
        />
      </RowCard>
    );
  });
}
