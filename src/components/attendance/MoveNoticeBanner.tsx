import Send from 'lucide-react-native/icons/send';
import { Banner } from '..';
import { useSendTiming } from './useSendTiming';

export function MoveNoticeBanner() {
  const sendTiming = useSendTiming();
  return (
    <Banner
      icon={Send}
      title="They’ll be told the new time"
      message={`They already have the old one, so Belfry writes to them ${sendTiming} and asks them to confirm again.`}
    />
  );
}
