import Send from 'lucide-react-native/icons/send';
import { Banner } from '..';

export function MoveNoticeBanner() {
  return (
    <Banner
      icon={Send}
      title="They’ll be told the new time"
      message="They already have the old one, so Belfry writes to them at once and asks them to confirm again."
    />
  );
}
