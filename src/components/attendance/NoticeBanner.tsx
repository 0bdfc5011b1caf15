import Send from 'lucide-react-native/icons/send';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { shallowEqual } from 'react-redux';
import { Banner } from '..';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { AttendeeFields } from '@/redux/teams/attendance';
import { selectNoticeReach } from '@/redux/teams/eventAnnouncements';
import { describeUnreached } from '@/text/teams/attendance';

interface NoticeBannerProps {
  attendees: AttendeeFields;
  title: string;
  message: string;
}

/** Promises a notice about a change, and names the attendees who cannot get it. */
export function NoticeBanner({ attendees, title, message }: NoticeBannerProps) {
  const now = useNow();
  const reach = useAppSelector(
    state => selectNoticeReach(state, [attendees], now),
    shallowEqual,
  );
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
