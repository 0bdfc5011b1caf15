import Gauge from 'lucide-react-native/icons/gauge';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { Banner } from '..';
import {
  useSendForecast,
  type PlannedSends,
} from '@/hooks/reminders/useSendForecast';
import { useUser } from '@/hooks/useUser';
import { formatNames } from '@/text/phrases';
import { describeShortfall } from '@/text/reminders/sendLimits';

/** Warns of the messages that the daily limits or the allowed countries would stop. */
export function SendLimitBanners(sends: PlannedSends) {
  const user = useUser();
  const { blocked_ids = [], shortfalls = [] } = useSendForecast(sends) ?? {};
  const blockedNames = [{ id: user.id, name: 'you' }, ...sends.contacts]
    .filter(({ id }) => blocked_ids.includes(id))
    .map(({ name }) => name);
  return (
    <>
      {blockedNames.length > 0 && (
        <Banner
          icon={PhoneOff}
          title={`Belfry can’t reach ${formatNames(blockedNames)} by phone`}
          message="It doesn’t text, WhatsApp or call that country or kind of number."
        />
      )}
      {shortfalls.map(shortfall => (
        <Banner
          key={shortfall.channel}
          icon={Gauge}
          {...describeShortfall(
            shortfall,
            shortfall.channel === sends.channels[0],
          )}
        />
      ))}
    </>
  );
}
