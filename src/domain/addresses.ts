import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

/** Returns the E.164 form of `text`, or null if it is not a valid number. A national number is read in `region`. */
export function parsePhoneNumber(text: string, region: string): string | null {
  const number = parsePhoneNumberFromString(
    text,
    isSupportedCountry(region) ? region : undefined,
  );
  return number?.isValid() ? number.number : null;
}

/** Groups the digits of an E.164 number and returns an e-mail address unchanged. */
export function formatAddress(address: string): string {
  return address.includes('@')
    ? address
    : (parsePhoneNumberFromString(address)?.formatInternational() ?? address);
}
