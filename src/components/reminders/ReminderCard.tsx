import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, SyncedRow } from '..';
import { findCheckingBackup } from '@/domain/reminders/backups';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import { formatRelativeDate, formatTime } from '@/text/dates';
import { describeLastSend, describeTakeOver } from '@/text/deliveries';
import { capitalizeText, joinDetails } from '@/text/phrases';
import { LeadingTime } from './LeadingTime';
import { OccurrenceButtons } from './OccurrenceButtons';
import { useReminderRow } from './useReminderRow';

export interface ReminderCardProps {
  item: ReminderItem;
  now: number;
  onSnooze(item: ReminderItem): void;
}

/** An occurrence that is escalating or went unanswered, with the buttons that settle it. */
export const ReminderCard = memo(function ReminderCard({
  item,
  now,
  onSnooze,
}: ReminderCardProps) {
  const { occurrence, scheduledAt } = item;
  const { rowProps, recipients } = useReminderRow(item, now);
  const isEscalating = occurrence?.status === 'sending';
  const checkingBackup = occurrence && findCheckingBackup(occurrence);
  const subtitle = isEscalating
    ? capitalizeText(joinDetails(recipients, describeLastSend(occurrence)))
    : joinDetails(
        formatRelativeDate(getLocalDate(scheduledAt), getLocalDate(now)),
        recipients,
        checkingBackup && describeTakeOver(checkingBackup),
      );
  const time = formatTime(scheduledAt);
  return (
    <Card outline={isEscalating ? 'warning' : 'danger'} style={styles.card}>
      <SyncedRow
        {...rowProps}
        label={`${rowProps.title}, ${joinDetails(time, subtitle)}`}
        subtitle={subtitle}
        leading={<LeadingTime time={time} />}
      />
      <OccurrenceButtons item={item} onSnooze={onSnooze} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 6 },
});
