import { ScrollView, StyleSheet } from 'react-native';
import { ChipButton } from '@/components';
import { hasCurrentPause } from '@/domain/reminders/pauses';
import type { Contact } from '@/services/api/types';
import { GUTTER } from '@/theme';
import { PAUSED_CHIP } from '@/theme/appearance/occurrenceAppearance';
import type { PersonFilter } from '../reminderRows';

interface PersonChipsProps {
  contacts: Contact[];
  now: number;
  value: PersonFilter;
  onChange(value: PersonFilter): void;
}

export function PersonChips({
  contacts,
  now,
  value,
  onChange,
}: PersonChipsProps) {
  const bindChip = (person: PersonFilter) => ({
    isSelected: person === value,
    onPress: () => onChange(person),
  });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipButton label="Everyone" {...bindChip('everyone')} />
      <ChipButton label="Me" accessibilityLabel="For me" {...bindChip('me')} />
      {contacts
        .filter(contact => !contact.is_client)
        .map(contact => (
          <ChipButton
            key={contact.id}
            label={contact.name}
            accessibilityLabel={`For ${contact.name}`}
            icon={hasCurrentPause(contact, now) ? PAUSED_CHIP.icon : undefined}
            {...bindChip(contact.id)}
          />
        ))}
      {contacts.some(contact => contact.is_client) && (
        <ChipButton label="Clients" {...bindChip('clients')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -GUTTER, marginBottom: -8 },
  content: { gap: 8, paddingHorizontal: GUTTER },
});
