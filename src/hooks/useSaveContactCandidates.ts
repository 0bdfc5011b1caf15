import { createId } from '@/domain/ids';
import type { ChosenCandidate } from '@/forms/contactCandidates';
import { createContact, updateContact } from '@/redux/contacts/contacts';
import { useAppDispatch } from './useStore';

/** Returns a function that creates the contacts that are not saved yet, and returns the ids of all. */
export function useSaveContactCandidates({ areClients = false } = {}): (
  candidates: ChosenCandidate[],
) => string[] {
  const dispatch = useAppDispatch();

  function saveCandidate({
    name,
    phone,
    email,
    timeZone,
    savedContact,
  }: ChosenCandidate): string {
    const id = savedContact?.id ?? createId();
    if (!savedContact) {
      dispatch(
        createContact({
          id,
          name,
          phone,
          email,
          time_zone: timeZone,
          is_client: areClients,
        }),
      );
    } else if (areClients && !savedContact.is_client) {
      dispatch(updateContact(id, { is_client: true }));
    }
    return id;
  }

  // Each contact is a mutation of its own, so that a rejected address does not reject the other contacts.
  return candidates => [...new Set(candidates.map(saveCandidate))];
}
