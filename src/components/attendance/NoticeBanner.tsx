import Send from 'lucide-react-native/icons/send';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Banner } from '..';
import type { AttendeeFields } from '@/redux/teams/attendance';
import { describeUnreached } from '@/text/teams/attendance';
import { useNoticeReach } from './useNoticeReach';

interface NoticeBannerProps {
  attendees: AttendeeFields;
  title: string;
  message: string;
}

/** Promises a notice about a change, and names the attendees who cannot get it. */
export function NoticeBanner({ attendees, title, message }: NoticeBannerProps) {
  const reach = useNoticeReach([attendees], {
    sourceKind: attendees.contact_id ? 'appointment' : 'team_event',
  });
  const unreachedText = describeUnreached(reach);
  return reach.reachesAnyone ? (
    <Banner
      icon={Send}
      title={title}
      message={`${message} ${unreachedText}`.trim()}
    />
  ) : (
    <Banner
      icon={UserRoundX}
      title="Nobody will be told"
      message={unreachedText}
    />
  );
}
