import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment } from 'react';
import { Button, Column, Icon, Row, Text } from '@/components';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import { useAddReminder } from '@/hooks/reminders/useAddReminder';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useStyles } from './FirstReminderCard.styles';

const STEP_ICONS = [BellRing, MessageSquareText, Phone];

export function FirstReminderCard() {
  const styles = useStyles();
  const addReminder = useAddReminder();
  const contactSheet = useDisclosure();

  function remindContact(contactId: string): void {
    contactSheet.close();
    addReminder(contactId);
  }

  return (
    <Column gap={16} style={styles.card}>
      <Row aria-hidden gap={6}>
        {STEP_ICONS.map((icon, index) => (
          <Fragment key={index}>
            {index > 0 && <Icon icon={ChevronRight} size={16} color="accent" />}
            <Row justify="center" style={styles.step}>
              <Icon icon={icon} color="accent" />
            </Row>
          </Fragment>
        ))}
      </Row>
      <Column gap={4}>
        <Text variant="label" color="accent">
          Start here
        </Text>
        <Text role="heading" variant="section">
          What mustn’t be forgotten?
        </Text>
        <Text color="accent">
          Belfry can notify, text and call, for you or someone you look after,
          until it’s confirmed.
        </Text>
      </Column>
      <Column gap={8}>
        <Button label="Remind me" onPress={() => addReminder()} />
        <Button
          isCompact
          variant="secondary"
          label="Remind someone else"
          onPress={contactSheet.open}
          style={styles.secondaryButton}
        />
      </Column>
      <ContactPicker
        sheet={contactSheet}
        title="Who is it for?"
        selectedIds={[]}
        onToggle={remindContact}
      />
    </Column>
  );
}
