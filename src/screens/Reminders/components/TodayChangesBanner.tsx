import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Banner } from '@/components';
import { isWithheld, type TodayChange } from '@/domain/reminders/todayChanges';
import { formatCount } from '@/text/phrases';
import { describeTodayChange } from '@/text/todayChanges';

const MAX_LISTED_CHANGES = 3;

interface TodayChangesBannerProps {
  changes: TodayChange[];
  previousZone: string;
  timeZone: string;
  onSendAnyway?(): void;
}

export function TodayChangesBanner({
  changes,
  previousZone,
  timeZone,
  onSendAnyway,
}: TodayChangesBannerProps) {
  if (changes.length === 0) {
    return null;
  }
  const sentences = changes
    .slice(0, MAX_LISTED_CHANGES)
    .map(change => describeTodayChange(change, previousZone, timeZone));
  if (changes.length > MAX_LISTED_CHANGES) {
    sentences.push(
      `And ${formatCount(changes.length - MAX_LISTED_CHANGES, 'more change')}.`,
    );
  }
  const canSendAnyway = onSendAnyway && changes.some(isWithheld);
  if (canSendAnyway) {
    sentences.push('Tap to send it anyway.');
  }
  return (
    <Banner
      icon={CalendarClock}
      title="What this means for today"
      message={sentences.join(' ')}
      onPress={canSendAnyway ? onSendAnyway : undefined}
    />
  );
}
