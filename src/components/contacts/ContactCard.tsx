import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Avatar, RowCard, SyncedRow } from '..';
import type { Contact } from '@/services/api/types';
import { describeContact } from '@/text/contacts';

interface ContactCardProps {
  contact: Contact;
  onPress(contact: Contact): void;
}

export const ContactCard = memo(function ContactCard({
  contact,
  onPress,
}: ContactCardProps) {
  const navigation = useNavigation();
  return (
    <RowCard>
      <SyncedRow
        recordId={contact.id}
        title={contact.name}
        subtitle={describeContact(contact)}
        leading={<Avatar name={contact.name} />}
        hasChevron
        onPress={() => onPress(contact)}
        onEdit={() =>
          navigation.navigate('ContactEditor', { contactId: contact.id })
        }
      />
    </RowCard>
  );
});
