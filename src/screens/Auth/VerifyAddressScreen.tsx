import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  PlainHeader,
  Screen,
  ScrollArea,
  showToast,
} from '@/components';
import { AddressForm } from '@/components/auth/AddressForm';
import { CodeForm } from '@/components/auth/CodeForm';
import { formatAddress } from '@/domain/addresses';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';

const TEXTS = {
  phone: {
    title: 'Verify your phone',
    replacementTitle: 'Change your phone',
    reason: 'Texts, WhatsApp and calls need your own number to be verified.',
    change: 'Use another number',
    success: 'Your phone number is verified.',
  },
  email: {
    title: 'Verify your e-mail',
    replacementTitle: 'Change your e-mail',
    reason: 'E-mail reminders need your own address to be verified.',
    change: 'Use another address',
    success: 'Your e-mail address is verified.',
  },
};

export function VerifyAddressScreen({
  navigation,
  route,
}: ScreenProps<'VerifyAddress'>) {
  const { kind } = route.params;
  const { api, accountSync } = useServices();
  const [previousAddress] = useState(useUser()[kind]);
  const [address, setAddress] = useState('');

  async function verifyAddress(code: string): Promise<void> {
    await api.call('post', '/account/addresses', { body: { address, code } });
    await accountSync.syncNow();
    showToast(TEXTS[kind].success);
    navigation.goBack();
  }

  return (
    <Screen>
      <PlainHeader
        title={
          previousAddress ? TEXTS[kind].replacementTitle : TEXTS[kind].title
        }
      />
      <ScrollArea isForm>
        <Banner
          tone="accent"
          icon={ShieldCheck}
          title={
            previousAddress
              ? `It replaces ${formatAddress(previousAddress)}`
              : 'It keeps spam out of Belfry'
          }
          message={
            previousAddress
              ? 'You’ll sign in with the new one, and your reminders will go there.'
              : TEXTS[kind].reason
          }
        />
        <Card>
          {address ? (
            <>
              <CodeForm address={address} submitCode={verifyAddress} />
              <Button
                isCompact
                variant="secondary"
                label={TEXTS[kind].change}
                onPress={() => setAddress('')}
              />
            </>
          ) : (
            <AddressForm kind={kind} onCodeSent={setAddress} />
          )}
        </Card>
      </ScrollArea>
    </Screen>
  );
}
