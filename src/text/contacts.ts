import { formatAddress } from '../domain/addresses';
import type { Contact } from '../services/api/types';
import { joinDetails } from './phrases';
import { filterByQuery } from './search';

export function describeContact(contact: Contact): string {
  const hasOptedOut = contact.is_phone_opted_out || contact.is_email_opted_out;
  return joinDetails(
    formatAddress(contact.phone ?? contact.email ?? ''),
    hasOptedOut && 'Opted out',
  );
}

/** Matches names and addresses. A number matches with any punctuation and with a national leading zero. */
export function searchContacts(contacts: Contact[], query: string): Contact[] {
  const isNumber = /^[\d\s+().-]+$/.test(query);
  const searchText = isNumber
    ? query.replace(/\(0\)|\D/g, '').replace(/^0+/, '')
    : query;
  return filterByQuery(contacts, searchText, ({ name, phone, email }) =>
    [name, phone, email].join(' '),
  );
}
