import type { AttendeeFields } from '@/redux/teams/attendance';
import { NoticeBanner } from './NoticeBanner';
import { useSendTiming } from './useSendTiming';

export function MoveNoticeBanner({ attendees }: { attendees: AttendeeFields }) {
  const sendTiming = useSendTiming();
  return (
    <NoticeBanner
      attendees={attendees}
      title="They’ll be told the new time"
      message={`Belfry writes to them ${sendTiming} and asks them to confirm again.`}
    />
  );
}
