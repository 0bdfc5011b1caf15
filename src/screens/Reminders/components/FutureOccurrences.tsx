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
import { createPlannedOccurrence } from '@/domain/reminders/occurrences';
import { findNextSentOccurrence } from '@/domain/reminders/pauses';
import {
  createPlannedItem,
  createReminderItem,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { findPlannedOccurrenceFrom } from '@/domain/reminders/schedule';
import { getLocalDate } from '@/domain/time';
import { useRemainingSteps } from '@/hooks/reminders/useRemainingSteps';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import {
  restoreOccurrence,
  skipOccurrence,
} from '@/redux/reminders/occurrences';
import type { Occurrence, Reminder } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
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
  hasUnansweredOccurrence,
  onSnooze,
}: FutureOccurrencesProps & {
  hasUnansweredOccurrence: boolean;
  onSnooze(item: ReminderItem): void;
}) {
  const dispatch = useAppDispatch();
  const next = findNextSentOccurrence(
    reminder,
    occurrences,
    useAppSelector(selectContactsById),
    now,
  );
  const steps = useRemainingSteps(
    next && createPlannedOccurrence(reminder, next),
  );
  const isIdle = useAppSelector(selectIdleReminderIds).includes(reminder.id);
  const isEndedDebt =
    reminder.source_kind === 'debt' &&
    !reminder.next_due_at &&
    !hasUnansweredOccurrence;
  if (isIdle || isEndedDebt) {
    return (
      <RowCard>
        <ListRow
          title={isIdle ? 'They owe you nothing' : 'Nothing more to send'}
          subtitle={
            isIdle
              ? 'Sent only if they owe you again'
              : 'A new debt needs a new reminder'
          }
          leading={<IconTile icon={CalendarClock} tone="neutral" />}
        />
      </RowCard>
    );
  }
  if (!next) {
    return null;
  }
  const item = createPlannedItem(reminder, next);
  const repeats = Boolean(
    reminder.repeat_rule ??
    findPlannedOccurrenceFrom(reminder, next.scheduledAt + 1),
  );
  const channelNames = new Set(
    steps.map(({ channel }) => CHANNEL_TEXTS[channel].shortName),
  );
  const row = (
    <ListRow
      title={`Next: ${formatDateAndTime(item.dueAt, now)}`}
      subtitle={[...channelNames].join(' › ') || 'Nothing can be sent'}
      leading={<IconTile icon={CalendarClock} tone="neutral" />}
      trailing={
        repeats && (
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
  // Confirming a repeat a day early, or in place of the current one, would silently cancel it.
  const isLaterDay = repeats && getLocalDate(item.dueAt) > getLocalDate(now);
  if (isLaterDay || hasUnansweredOccurrence) {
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
  return occurrences.map(occurrence => {
    const item = createReminderItem(reminder, occurrence);
    return (
      <RowCard key={occurrence.id}>
        <ListRow
          title={formatDateAndTime(item.scheduledAt, now)}
          subtitle="Skipped"
          leading={<IconTile icon={CalendarOff} tone="neutral" />}
          trailing={
            <Button
              variant="text"
              label="Restore"
              onPress={() => dispatch(restoreOccurrence(item))}
            />
          }
        />
      </RowCard>
    );
  });
}
