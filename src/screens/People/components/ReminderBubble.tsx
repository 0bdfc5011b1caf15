import { Bubble } from '@/components/messages/Bubble';
import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { useAppSelector } from '@/hooks/useStore';
import { selectReminderText } from '@/redux/messages/messages';
import type { Occurrence, Schemas } from '@/services/api/types';
import { formatTime } from '@/text/dates';
import { describeSend } from '@/text/messages';
import { joinDetails } from '@/text/phrases';

interface ReminderBubbleProps {
  occurrence: Occurrence;
  attempt: Schemas['AttemptRecord'];
}

export function ReminderBubble({ occurrence, attempt }: ReminderBubbleProps) {
  const sentText = useAppSelector(state =>
    selectReminderText(
      state,
      occurrence.reminder_id,
      Date.parse(attempt.attempted_at),
    ),
  );
  return (
    <Bubble
      variant={wasAttemptSent(attempt) ? 'outgoing' : 'failed'}
      text={[sentText?.title ?? 'Reminder', sentText?.body]
        .filter(Boolean)
        .join('\n')}
      caption={joinDetails(
        formatTime(attempt.attempted_at),
        describeSend(attempt),
      )}
    />
  );
}
