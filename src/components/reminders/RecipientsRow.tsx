import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { Avatar, Chip, ChoiceRow, Icon, ListRow, Row } from '..';
import { toggleItem } from '@/domain/collections';
import type { Recipients } from '@/forms/reminderForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import type { Reminder } from '@/services/api/types';
import { formatNames } from '@/text/phrases';
import { ContactPicker } from '../contacts/ContactPicker';

const MAX_CHIP_COUNT = 3;

export function RecipientsRow({
  value,
  sourceKind,
  onChange,
}: {
  value: Recipients;
  sourceKind?: Reminder['source_kind'];
  onChange(recipients: Recipients): void;
}) {
  const user = useUser();
  const contacts = useAppSelector(selectSortedContacts);
  const sheet = useDisclosure();
  const contactNames = contacts
    .filter(contact => value.contactIds.includes(contact.id))
    .map(contact => contact.name);
  const names = value.includesOwner ? ['Me', ...contactNames] : contactNames;
  const hiddenCount = names.length - MAX_CHIP_COUNT;

  /** The first contact replaces the owner, and the owner replaces the last contact. */
  function setContacts(contactIds: string[]): void {
    onChange({
      contactIds,
      includesOwner:
        contactIds.length === 0 ||
        (value.includesOwner && value.contactIds.length > 0),
    });
  }

  // The message states one client's debt, so nobody else may get it.
  if (sourceKind === 'fee') {
    return (
      <ListRow
        title={formatNames(names)}
        subtitle="Is told what they owe, until it’s paid"
        leading={<Icon icon={UserRound} />}
      />
    );
  }
  return (
    <>
      <ListRow
        title="Remind"
        leading={<Icon icon={UserRound} />}
        label={`Remind, ${formatNames(names) || 'Choose'}`}
        detail={
          <Row wraps gap={6} style={styles.chips}>
            {names.slice(0, MAX_CHIP_COUNT).map((name, index) => (
              <Chip key={index} tone="purple" label={name} />
            ))}
            <Chip
              icon={Plus}
              label={hiddenCount > 0 ? `${hiddenCount} more` : 'Add'}
            />
          </Row>
        }
        onPress={sheet.open}
      />
      <ContactPicker
        sheet={sheet}
        title="Who is it for?"
        selectedIds={value.contactIds}
        onToggle={id => setContacts(toggleItem(value.contactIds, id))}
        onAddSeveral={ids => setContacts([...value.contactIds, ...ids])}
      >
        <ChoiceRow
          role="checkbox"
          title="Me"
          leading={<Avatar name={user.name ?? ''} />}
          isChecked={value.includesOwner}
          onPress={() =>
            onChange({ ...value, includesOwner: !value.includesOwner })
          }
        />
      </ContactPicker>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
