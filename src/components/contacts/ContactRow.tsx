import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Avatar, Column, GroupedRow, Row, SyncedRow } from '..';
import { hasCurrentPause } from '@/domain/reminders/pauses';
import type { Contact } from '@/services/api/types';
import { describeContact } from '@/text/contacts';
import { PAUSED_CHIP } from '@/theme/appearance/occurrenceAppearance';

interface ContactRowProps {
  contact: Contact;
  now: number;
  /** A button at the end of the row. */
  action?: ReactNode;
}

/** A row of a grouped list, which opens the person's page. */
export const ContactRow = memo(function ContactRow({
  contact,
  now,
  action,
}: ContactRowProps) {
  const navigation = useNavigation();
  const params = { contactId: contact.id };
  return (
    <GroupedRow>
      <Row>
        <Column flex={1} gap={0}>
          <SyncedRow
            recordId={contact.id}
            title={contact.name}
            subtitle={describeContact(contact)}
            leading={<Avatar name={contact.name} />}
            chip={hasCurrentPause(contact, now) && PAUSED_CHIP}
            hasChevron={!action}
            onPress={() => navigation.navigate('Person', params)}
            onEdit={() => navigation.navigate('ContactEditor', params)}
          />
        </Column>
        {action}
      </Row>
    </GroupedRow>
  );
});
