import { Bubble } from '@/components/messages/Bubble';
import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { useAppSelector } from '@/hooks/useStore';
import { reminderSelectors } from '@/redux/reminders/reminders';
import type { Occurrence, Schemas } from '@/services/api/types';
import { formatTime } from '@/text/dates';
import { describeSend } from '@/text/messages';
import { joinDetails } from '@/text/phrases';

interface ReminderBubbleProps {
  occurrence: Occurrence;
  attempt: Schemas['AttemptRecord'];
}

export function ReminderBubble({ occurrence, attempt }: ReminderBubbleProps) {
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, occurrence.reminder_id),
  );
  return (
    <Bubble
      variant={wasAttemptSent(attempt) ? 'outgoing' : 'failed'}
      text={[reminder?.title ?? 'Reminder', reminder?.body]
        .filter(Boolean)
        .join('\n')}
      caption={joinDetails(
        formatTime(attempt.attempted_at),
        describeSend(attempt),
      )}
    />
  );
}
