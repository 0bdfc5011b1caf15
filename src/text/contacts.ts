import { parseDigits } from 'libphonenumber-js/max';
import { formatAddress, removeFormatCharacters } from '@/domain/addresses';
import type { Contact } from '@/services/api/types';
import { joinDetails } from './phrases';
import { compareText, filterByQuery } from './search';

const MAX_SUGGESTION_COUNT = 6;

export function describeContact(contact: Contact): string {
  const hasOptedOut = contact.is_phone_opted_out || contact.is_email_opted_out;
  return joinDetails(
    formatAddress(contact.phone ?? contact.email ?? ''),
    hasOptedOut && 'Opted out',
  );
}

/** Matches names and addresses. A number matches with any punctuation and with a national leading zero. */
export function searchContacts<
  Item extends Pick<Contact, 'name' | 'phone' | 'email'>,
>(contacts: Item[], query: string): Item[] {
  const text = removeFormatCharacters(query);
  const digits = text.replace(/\(0\)|[\s+()./\u2010-\u2015-]/g, '');
  const isNumber = parseDigits(digits).length === digits.length;
  const searchText = isNumber ? parseDigits(digits).replace(/^0+/, '') : text;
  return filterByQuery(contacts, searchText, ({ name, phone, email }) =>
    [name, phone, email].join(' '),
  );
}

/** Clients, and contacts with the name of a member, are suggested only for a `query` that matches them. */
export function suggestInvitees<Item extends Contact>(
  contacts: Item[],
  memberNames: string[],
  query: string,
): Item[] {
  const suggestions = query.trim()
    ? searchContacts(contacts, query)
    : contacts.filter(
        contact =>
          !contact.is_client &&
          memberNames.every(name => compareText(name, contact.name) !== 0),
      );
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
