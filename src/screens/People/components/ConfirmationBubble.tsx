import { Bubble } from '@/components/messages/Bubble';
import type { ConfirmationPart } from '@/domain/messages/threads';
import { useAppSelector } from '@/hooks/useStore';
import { selectReminderText } from '@/redux/messages/messages';
import { formatTime } from '@/text/dates';
import { describeAcknowledgement } from '@/text/reminders/deliveries';
import { formatList, joinDetails } from '@/text/phrases';

/** An answer by link or keypad. It names its reminders, because it can cover only part of a message. */
export function ConfirmationBubble({
  parts,
  instant,
}: {
  parts: ConfirmationPart[];
  instant: number;
}) {
  const titles = useAppSelector(state =>
    formatList(
      parts
        .map(
          ({ occurrence }) =>
            selectReminderText(state, occurrence.reminder_id, instant)?.title ??
            'Reminder',
        )
        .sort(),
    ),
  );
  const { role, delivery } = parts[0]!;
  return (
    <Bubble
      text={`${role === 'recipient' ? 'Confirmed' : 'Will check'}: ${titles}`}
      caption={joinDetails(
        formatTime(instant),
        describeAcknowledgement(delivery),
      )}
    />
  );
}
