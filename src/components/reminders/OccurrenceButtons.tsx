import { useNavigation } from '@react-navigation/native';
import { Button, Row, showToast } from '..';
import {
  getItemExpiryTime,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectAnnouncedBill } from '@/redux/bills/billPayments';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import { quoteTitle } from '@/text/planner/tasks';

export function OccurrenceButtons({
  item,
  onSnooze,
}: {
  item: ReminderItem;
  onSnooze(item: ReminderItem): void;
}) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices().platform;
  const navigation = useNavigation();
  const bill = useAppSelector(state => selectAnnouncedBill(state, item));
  const canSnooze = useNow() < getItemExpiryTime(item);
  const hasEnded =
    item.occurrence?.status === 'exhausted' ||
    item.occurrence?.status === 'missed';

  function markDone(): void {
    haptics.playFeedback('completion');
    showToast(
      `${quoteTitle(item.reminder.title)} done`,
      dispatch(confirmOccurrence(item)),
    );
  }

  return (
    <Row>
      <Button
        isCompact
        grows
        label={bill ? 'Mark paid' : 'Mark done'}
        onPress={() =>
          bill ? navigation.navigate('Bills', { billId: bill.id }) : markDone()
        }
      />
      {canSnooze && (
        <Button
          isCompact
          grows
          variant="secondary"
          label={hasEnded ? 'Try again' : 'Snooze'}
          onPress={() => onSnooze(item)}
        />
      )}
    </Row>
  );
}
