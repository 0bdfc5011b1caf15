import { parsePhoneNumber } from '@/domain/addresses';
import type { AddressBookEntry } from '@/platform/addressBook';
import type { Contact } from '@/services/api/types';
import { sortByName } from '@/text/search';
import { EMAIL_PATTERN } from './contactSchema';
import { MAX_NAME_LENGTH } from './fieldSchemas';

/** One way to reach a person of the phone's address book, in the form of a valid contact. */
export interface ContactCandidate extends Pick<
  Contact,
  'name' | 'phone' | 'email'
> {
  /** `phone`, or else `email`. It is unique among the candidates. */
  address: string;
  savedContact?: Contact;
}

/** A candidate that the user has chosen. */
export interface ChosenCandidate extends ContactCandidate {
  timeZone: string;
}

/** Returns a candidate per valid number, or per e-mail address for an entry without one. */
export function listContactCandidates(
  entries: AddressBookEntry[],
  contacts: Contact[],
  region: string,
): ContactCandidate[] {
  const contactsByAddress = new Map(
    contacts.flatMap(contact =>
      [contact.phone, contact.email].flatMap(address =>
        address ? [[address, contact] as const] : [],
      ),
    ),
  );
  const usedAddresses = new Set<string>();
  const candidates: ContactCandidate[] = [];

  for (const candidate of entries.flatMap(entry => parseEntry(entry, region))) {
    const { address, email } = candidate;
    if (usedAddresses.has(address)) {
      continue;
    }
    const emailContact = contactsByAddress.get(email ?? '');
    // Two people can share an e-mail address, so a different number makes a different contact.
    const savedContact =
      contactsByAddress.get(address) ??
      (emailContact?.phone ? undefined : emailContact);
    const isEmailTaken = email !== address && Boolean(emailContact);
    candidates.push({
      ...candidate,
      email: isEmailTaken ? null : email,
      savedContact,
    });
    usedAddresses.add(address).add(email ?? address);
  }
  return sortByName(candidates);
}

/** An e-mail address belongs to one contact: the candidate that has no number, or else the first. */
export function removeRepeatedEmails(
  candidates: ContactCandidate[],
): ContactCandidate[] {
  const usedAddresses = new Set(candidates.map(({ address }) => address));
  return candidates.map(candidate => {
    const { phone, email } = candidate;
    if (!phone || !email) {
      return candidate;
    }
    const isRepeated = usedAddresses.has(email);
    usedAddresses.add(email);
    return isRepeated ? { ...candidate, email: null } : candidate;
  });
}

function parseEntry(
  entry: AddressBookEntry,
  region: string,
): ContactCandidate[] {
  const phones = entry.phones.flatMap(
    text => parsePhoneNumber(text, region) ?? [],
  );
  const emails = entry.emails
    .map(text => text.trim().toLowerCase())
    .filter(email => EMAIL_PATTERN.test(email));
  const name = [...entry.name.trim()].slice(0, MAX_NAME_LENGTH).join('').trim();
  if (name === '') {
    return [];
  }
  return phones.length > 0
    ? phones.map(phone => ({
        name,
        address: phone,
        phone,
        email: emails[0] ?? null,
      }))
    : emails.map(email => ({ name, address: email, phone: null, email }));
}
