import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

/** Removes the invisible direction marks that text copied from an address book contains. */
export function removeFormatCharacters(text: string): string {
  return text.replace(
    /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g,
    '',
  );
}

/** Returns the E.164 form of `text`, or null if it is not a valid number. A national number is read in `region`. */
export function parsePhoneNumber(text: string, region: string): string | null {
  const number = parsePhoneNumberFromString(
    removeFormatCharacters(text),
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

/** False also where an E.164 number does not reveal its type, as in North America. */
export function isLandline(phone: string): boolean {
  return parsePhoneNumberFromString(phone)?.getType() === 'FIXED_LINE';
}
