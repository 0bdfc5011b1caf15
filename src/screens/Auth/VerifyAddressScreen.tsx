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
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { formatAddress } from '@/domain/addresses';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';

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
  // The pull after the change must not alter the texts while the screen closes.
  const [user] = useState(useUser());
  const previousAddress = user[kind];
  const [sentCode, setSentCode] = useState<Schemas['CodeRequestResponse']>();
  /** The correct code for the new address, while the server waits for a code to a current address. */
  const [acceptedCode, setAcceptedCode] = useState<string>();

  async function changeAddress(
    code: string,
    confirmation?: Schemas['CodeSubmission'],
  ): Promise<void> {
    try {
      await api.call('post', '/account/addresses', {
        body: { address: sentCode!.address, code, confirmation },
      });
    } catch (error) {
      const errorCode = error instanceof ApiError && error.code;
      if (errorCode === 'confirmation_required') {
        return setAcceptedCode(code);
      }
      // The new address has the older of the two codes, so that one has expired.
      if (errorCode === 'expired_code' && confirmation) {
        showToast('The first code has expired. Please start again.');
        setAcceptedCode(undefined);
        return setSentCode(undefined);
      }
      throw error;
    }
    await accountSync.syncNow();
    showToast(TEXTS[kind].success);
    navigation.goBack();
  }

  const confirmationStep = acceptedCode && (
    <>
      <Banner
        tone="accent"
        icon={ShieldCheck}
        title="Last step: confirm it’s you"
        message={
          user.phone && user.email
            ? 'Get a code at the phone or e-mail already on your account. If you’ve lost one of them, use the other.'
            : `Get a code at the ${user.phone ? 'phone' : 'e-mail'} already on your account.`
        }
      />
      <Card>
        <ReauthenticationForm
          submitCode={(currentAddress, code) =>
            changeAddress(acceptedCode, { address: currentAddress, code })
          }
        />
      </Card>
    </>
  );

  const newAddressStep = (
    <>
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
            ? 'You’ll sign in with the new one, and your reminders will go there. You also need a code at your current phone or e-mail.'
            : TEXTS[kind].reason
        }
      />
      <Card>
        {sentCode ? (
          <>
            <CodeForm
              address={sentCode.address}
              requiresAccount={sentCode.requires_account}
              submitCode={changeAddress}
            />
            <Button
              isCompact
              variant="secondary"
              label={TEXTS[kind].change}
              onPress={() => setSentCode(undefined)}
            />
          </>
        ) : (
          <AddressForm kind={kind} onCodeSent={setSentCode} />
        )}
      </Card>
    </>
  );

  return (
    <Screen>
      <PlainHeader
        title={
          previousAddress ? TEXTS[kind].replacementTitle : TEXTS[kind].title
        }
      />
      <ScrollArea isForm>{confirmationStep ?? newAddressStep}</ScrollArea>
    </Screen>
  );
}
