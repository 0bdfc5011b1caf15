import timeZones from '@vvo/tzdb/raw-time-zones.json';
import Globe from 'lucide-react-native/icons/globe';
import { formatTimeZone } from '@/text/dates';
import { Icon } from '../Icon';
import { OptionRow } from '../overlays/OptionSheet';

const OPTIONS = timeZones
  .map(zone => ({
    value: zone.name,
    title: formatTimeZone(zone.name),
    subtitle: zone.countryName,
    keywords: [
      ...zone.mainCities,
      ...zone.group,
      zone.abbreviation,
      zone.alternativeName,
    ].join(' '),
  }))
  .sort((first, second) => (first.title < second.title ? -1 : 1));

export function TimeZoneRow({
  value,
  onChange,
}: {
  value: string;
  onChange(timeZone: string): void;
}) {
  return (
    <OptionRow
      title="Time zone"
      leading={<Icon icon={Globe} />}
      options={OPTIONS}
      value={value}
      valueText={formatTimeZone(value)}
      onChange={onChange}
    />
  );
}
