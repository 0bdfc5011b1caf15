import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListRow, RejectionNotice, Text } from '..';
import { findCheckingBackup } from '@/domain/reminders/backups';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import { formatRelativeDate, formatTime } from '@/text/dates';
import {
  describeLastSend,
  describeTakeOver,
} from '@/text/reminders/deliveries';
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
  return (
    <ReminderCardFrame item={item} now={now}>
      <OccurrenceButtons item={item} onSnooze={onSnooze} />
    </ReminderCardFrame>
  );
});

interface ReminderCardFrameProps {
  item: ReminderItem;
  now: number;
  /** Set if `item` represents several reminders. The heading then opens none of them. */
  groupTitle?: string;
  children: ReactNode;
}

/** An outlined card whose heading has the time, recipients and status of `item`. */
export function ReminderCardFrame({
  item,
  now,
  groupTitle,
  children,
}: ReminderCardFrameProps) {
  const { occurrence, scheduledAt } = item;
  const { rowProps, recipients } = useReminderRow(item, now);
  const { recordId, title, chip: status, onPress, onEdit } = rowProps;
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
      <ListRow
        label={`${title}, ${joinDetails(time, subtitle, status?.label)}`}
        title={groupTitle ?? title}
        subtitle={subtitle}
        leading={<LeadingTime time={time} />}
        detail={
          status && (
            <Text
              variant="caption"
              color={status.tone ?? 'muted'}
              style={styles.status}
            >
              {status.label}
            </Text>
          )
        }
        onPress={groupTitle ? undefined : onPress}
      />
      {groupTitle ? null : (
        <RejectionNotice recordId={recordId} onEdit={onEdit} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 6 },
  status: { width: '100%', marginTop: -5, fontWeight: '700' },
});
