import { useState } from 'react';
import {
  Button,
  Card,
  PlainHeader,
  Screen,
  ScrollArea,
  TextField,
} from '@/components';
import { parseInvitationCode } from '@/domain/invitations';
import type { ScreenProps } from '@/navigation/routes';

export function InvitationCodeScreen({
  navigation,
}: ScreenProps<'InvitationCode'>) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function openInvitation(): void {
    const code = parseInvitationCode(text);
    if (code) {
      navigation.replace('Invitation', { code });
    } else {
      setError('Paste the whole link, or type all 12 characters of the code.');
    }
  }

  return (
    <Screen footer={<Button label="Continue" onPress={openInvitation} />}>
      <PlainHeader title="Join with a code" />
      <ScrollArea isForm>
        <Card>
          <TextField
            label="Invite link or code"
            hint="For a shared space or a note. You can paste the whole message."
            placeholder="XXXX-XXXX-XXXX"
            value={text}
            onChangeText={value => {
              setText(value);
              setError(undefined);
            }}
            onSubmitEditing={openInvitation}
            error={error}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
          />
        </Card>
      </ScrollArea>
    </Screen>
  );
}
