import Globe from 'lucide-react-native/icons/globe';
import { Banner } from '@/components';
import { listLikelyTimeZones } from '@/domain/phoneTimeZones';
import { formatZoneName } from '@/text/dates';

export function ForeignNumberBanner({
  phone,
  timeZone,
}: {
  phone: string | null;
  timeZone: string;
}) {
  return listLikelyTimeZones(phone, timeZone).includes(timeZone) ? null : (
    <Banner
      icon={Globe}
      title={`Are they on ${formatZoneName(timeZone)}?`}
      message="The number is from another country. With the wrong time zone, they could be called at night."
    />
  );
}
