import type { RootState } from '@/app/store';
import { Bubble } from '@/components/messages/Bubble';
import type { MessagePart } from '@/domain/messages/threads';
import { listNamedRecipients } from '@/domain/reminders/backups';
import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { useAppSelector } from '@/hooks/useStore';
import { selectReminderText } from '@/redux/messages/messages';
import { formatTime } from '@/text/dates';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { getMessageTitle } from '@/text/reminders/leads';
import { describeSend } from '@/text/reminders/messages';
import { formatNames, joinDetails } from '@/text/phrases';

/** One sent message, with every reminder that it carried. */
export function ReminderBubble({ parts }: { parts: MessagePart[] }) {
  const text = useAppSelector(state => selectMessageText(state, parts));
  const { attempt } = parts[0]!;
  return (
    <Bubble
      variant={wasAttemptSent(attempt) ? 'outgoing' : 'failed'}
      text={text}
      caption={joinDetails(
        formatTime(attempt.attempted_at),
        describeSend(attempt),
      )}
    />
  );
}

function selectMessageText(state: RootState, parts: MessagePart[]): string {
  const lines = parts.flatMap(({ occurrence, role, attempt }) => {
    const sentText = selectReminderText(
      state,
      occurrence.reminder_id,
      Date.parse(attempt.attempted_at),
    );
    const title = getMessageTitle({
      title: sentText?.title ?? 'Reminder',
      heading: reminderSelectors.selectById(state, occurrence.reminder_id)
        ?.heading,
    });
    if (role !== 'recipient') {
      return title;
    }
    return [
      attempt.shared_message_id ? `${attempt.reply_number}. ${title}` : title,
      sentText?.body,
    ];
  });
  return [getBackupHeading(parts[0]!), ...lines].filter(Boolean).join('\n');
}

function getBackupHeading({
  occurrence,
  role,
  attempt,
}: MessagePart): string | null {
  if (role === 'recipient') {
    return null;
  }
  const names = formatNames(
    listNamedRecipients(occurrence, attempt).map(
      delivery => delivery.recipient_name,
    ),
  );
  return role === 'backup'
    ? `Can you check on ${names}?`
    : `Now confirmed for ${names}`;
}
