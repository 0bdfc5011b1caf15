import BookUser from 'lucide-react-native/icons/book-user';
import type { ComponentProps } from 'react';
import { Button, showToast } from '..';
import type { ChosenCandidate } from '@/forms/contactCandidates';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSaveContactCandidates } from '@/hooks/useSaveContactCandidates';
import { formatCount } from '@/text/phrases';
import { AddressBookSheet } from './AddressBookSheet';

export function AddressBookButton(
  choice: Omit<ComponentProps<typeof AddressBookSheet>, 'onClose'>,
) {
  const sheet = useDisclosure();
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={BookUser}
        label="From phone contacts"
        onPress={sheet.open}
      />
      {sheet.isOpen && <AddressBookSheet {...choice} onClose={sheet.close} />}
    </>
  );
}

/** Saves the chosen people as contacts, or as clients. */
export function ImportContactsButton({ areClients }: { areClients?: boolean }) {
  const saveCandidates = useSaveContactCandidates({ areClients });

  function addContacts(candidates: ChosenCandidate[]): void {
    const addedCount = saveCandidates(
      candidates.filter(({ savedContact }) =>
        areClients ? !savedContact?.is_client : !savedContact,
      ),
    ).length;
    showToast(
      addedCount > 0
        ? `${formatCount(addedCount, areClients ? 'client' : 'contact')} added`
        : 'You already have them',
    );
  }

  return <AddressBookButton allowsSeveral onChoose={addContacts} />;
}
