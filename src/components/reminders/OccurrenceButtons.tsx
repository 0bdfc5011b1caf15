import { Button, Row, showToast } from '..';
import type { ReminderItem } from '../../domain/reminders/reminderList';
import { useAppDispatch } from '../../hooks/useStore';
import { confirmOccurrence } from '../../redux/reminderConfirmation';

export function OccurrenceButtons({
  item,
  onSnooze,
}: {
  item: ReminderItem;
  onSnooze(item: ReminderItem): void;
}) {
  const dispatch = useAppDispatch();
  const hasEnded =
    item.occurrence?.status === 'exhausted' ||
    item.occurrence?.status === 'missed';
  return (
    <Row>
      <Button
        isCompact
        grows
        label="Mark done"
        onPress={() =>
          showToast('Marked done', dispatch(confirmOccurrence(item)))
        }
      />
      <Button
        isCompact
        grows
        variant="secondary"
        label={hasEnded ? 'Try again' : 'Snooze'}
        onPress={() => onSnooze(item)}
      />
    </Row>
  );
}
