import timeZones from '@vvo/tzdb/raw-time-zones.json';
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

/** Returns `localZone` if `phone` has the calling code of that zone's country, or else the zones of its own country, from east to west. */
export function listLikelyTimeZones(
  phone: string | null,
  localZone: string,
): string[] {
  const number = phone ? parsePhoneNumberFromString(phone) : undefined;
  if (!number || number.countryCallingCode === findCallingCode(localZone)) {
    return [localZone];
  }
  const countryZones = timeZones
    .filter(({ countryCode }) => countryCode === number.country)
    .map(({ name }) => name)
    .reverse();
  return countryZones.length > 0 ? countryZones : [localZone];
}

function findCallingCode(timeZone: string): string | undefined {
  // A group can hold the zones of several countries, so it only resolves former names.
  const zone =
    timeZones.find(({ name }) => name === timeZone) ??
    timeZones.find(({ group }) => group.includes(timeZone));
  return zone && isSupportedCountry(zone.countryCode)
    ? getCountryCallingCode(zone.countryCode)
    : undefined;
}
