import { ChipButton, HeaderChipRow } from '@/components';
import { hasCurrentPause } from '@/domain/reminders/pauses';
import type { Contact } from '@/services/api/types';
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
    <HeaderChipRow>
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
    </HeaderChipRow>
  );
}
