import { View } from 'react-native';
import { Button, Card, Chip, PendingMarker, Row, Text } from '@/components';
import { DeliveryDetailsLoader } from '@/components/reminders/DeliveryDetailsLoader';
import { DeliveryLog } from '@/components/reminders/DeliveryLog';
import { getProgressChipProps } from '@/theme/appearance/occurrenceAppearance';
import { needsCheck } from '@/domain/reminders/backups';
import { needsAnswer } from '@/domain/reminders/occurrences';
import { hasUnpausedFailure } from '@/domain/reminders/pauses';
import {
  createReminderItem,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import type { Occurrence, Reminder } from '@/services/api/types';
import { useRemainingSteps } from '@/hooks/reminders/useRemainingSteps';
import { formatDateAndTime } from '@/text/dates';
import { OccurrenceButtons } from '@/components/reminders/OccurrenceButtons';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { takeOverOccurrence } from '@/redux/reminders/occurrences';
import { BackupLog } from './BackupLog';

interface OccurrenceCardProps {
  reminder: Reminder;
  occurrence: Occurrence;
  now: number;
  onSnooze(item: ReminderItem): void;
}

export function OccurrenceCard({
  reminder,
  occurrence,
  now,
  onSnooze,
}: OccurrenceCardProps) {
  const dispatch = useAppDispatch();
  const contactsById = useAppSelector(selectContactsById);
  const isAlertingBackups =
    needsCheck(occurrence) &&
    hasUnpausedFailure(reminder, occurrence, contactsById) &&
    occurrence.backup_deliveries.some(({ status }) => status === 'active');
  const item = createReminderItem(reminder, occurrence);
  const steps = useRemainingSteps(occurrence);
  return (
    <Card>
      <Row wraps justify="space-between" gap={6}>
        <Text role="heading" variant="section">
          {formatDateAndTime(item.scheduledAt, now)}
        </Text>
        <PendingMarker recordId={occurrence.id}>
          <Chip {...getProgressChipProps(occurrence, steps, now)} />
        </PendingMarker>
      </Row>
      <OccurrenceLog occurrence={occurrence} />
      {needsAnswer(occurrence) && (
        <OccurrenceButtons item={item} onSnooze={onSnooze} />
      )}
      {isAlertingBackups && (
        <Button
          isCompact
          variant="secondary"
          label="I’ll check"
          onPress={() => dispatch(takeOverOccurrence(item))}
        />
      )}
    </Card>
  );
}

export function OccurrenceLog({ occurrence }: { occurrence: Occurrence }) {
  if (occurrence.status === 'missed') {
    return (
      <Text color="muted">
        Belfry couldn’t send this in time. It wasn’t sent late, so that nobody
        does the same thing twice.
      </Text>
    );
  }
  if (occurrence.delivery_summary) {
    return <DeliveryDetailsLoader occurrenceId={occurrence.id} />;
  }
  return (
    <>
      {occurrence.deliveries.map(delivery => (
        <View key={delivery.id}>
          {occurrence.deliveries.length + occurrence.backup_deliveries.length >
            1 && (
            <Text variant="label" color="muted">
              {delivery.is_owner ? 'You' : delivery.recipient_name}
            </Text>
          )}
          <DeliveryLog occurrence={occurrence} delivery={delivery} />
        </View>
      ))}
      <BackupLog occurrence={occurrence} />
    </>
  );
}
