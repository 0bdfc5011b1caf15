import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { View } from 'react-native';
import { formatAddress } from '@/domain/addresses';
import type { InvitableContact } from '@/domain/invitations';
import { ChipButton, ChipRow } from '../Chip';
import { Text } from '../Text';

interface ContactSuggestionsProps {
  contacts: InvitableContact[];
  onInvite(address: string): void;
}

export function ContactSuggestions({
  contacts,
  onInvite,
}: ContactSuggestionsProps) {
  return (
    contacts.length > 0 && (
      <View>
        <Text variant="label" color="muted">
          Tap a contact to invite them
        </Text>
        <ChipRow>
          {contacts.map(({ id, name, email, address }) => (
            <ChipButton
              key={id}
              tone="accent"
              icon={address === email ? Mail : MessageSquareText}
              label={name}
              accessibilityLabel={`Invite ${name}, ${formatAddress(address)}`}
              onPress={() => onInvite(address)}
            />
          ))}
        </ChipRow>
      </View>
    )
  );
}
