import type { Contact, EntityRecord } from '@/services/api/types';
import { sortByNumber } from './collections';
import { DAY_MS } from './time';

export type Invitation = EntityRecord<'invitations'>;

const CODE_PATTERN = /^[a-z0-9]{12}$/;
const MIN_REMAINING_VALIDITY_MS = 3 * DAY_MS;

/** Returns the code in a pasted link, a pasted message or a typed code, or null if there is none. */
export function parseInvitationCode(text: string): string | null {
  const lowerCaseText = text.toLowerCase();
  const code =
    /invite\/([a-z0-9]+)/.exec(lowerCaseText)?.[1] ??
    lowerCaseText.replace(/[^a-z0-9]/g, '');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Returns the invitations to `targetId` that can still be accepted, newest first. */
export function listOpenInvitations(
  invitations: Invitation[],
  targetId: string,
  now: number,
): Invitation[] {
  return sortByNumber(
    invitations.filter(
      ({ target_id, expires_at, address, acceptance_count }) =>
        target_id === targetId &&
        Date.parse(expires_at) > now &&
        (address === null || acceptance_count === 0),
    ),
    invitation => -Date.parse(invitation.expires_at),
  );
}

/** A used link is not shared again, because it does not readmit anyone who joined by it and left. */
export function findReusableLink(
  openInvitations: Invitation[],
  now: number,
): Invitation | undefined {
  return openInvitations.find(
    ({ address, acceptance_count, expires_at }) =>
      address === null &&
      acceptance_count === 0 &&
      Date.parse(expires_at) - now > MIN_REMAINING_VALIDITY_MS,
  );
}

export interface InvitableContact extends Contact {
  address: string;
}

/** Returns the contacts without an open invitation, each with an address that has not opted out. */
export function listInvitableContacts(
  contacts: Contact[],
  openInvitations: Invitation[],
): InvitableContact[] {
  return contacts.flatMap(contact => {
    // E-mail comes first because it is free, and a server may have no SMS gateway.
    const address =
      (!contact.is_email_opted_out && contact.email) ||
      (!contact.is_phone_opted_out && contact.phone);
    const isInvited = openInvitations.some(
      invitation =>
        invitation.address !== null &&
        [contact.email, contact.phone].includes(invitation.address),
    );
    return address && !isInvited ? [{ ...contact, address }] : [];
  });
}
