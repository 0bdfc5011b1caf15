import { formatAddress } from '../domain/addresses';
import type { Contact } from '../services/api/types';
import { joinDetails } from './phrases';

export function describeContact(contact: Contact): string {
  const hasOptedOut = contact.is_phone_opted_out || contact.is_email_opted_out;
  return joinDetails(
    formatAddress(contact.phone ?? contact.email ?? ''),
    hasOptedOut && 'Opted out',
  );
}
