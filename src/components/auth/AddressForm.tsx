import { useState } from 'react';
import { Button, TextField, type TextFieldProps } from '..';
import type { AddressKind } from '@/domain/reminders/escalation';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import type { Schemas } from '@/services/api/types';

const FIELDS: Record<
  AddressKind | 'any',
  { pattern: RegExp; formatError: string; props: TextFieldProps }
> = {
  any: {
    pattern: /@|\d/,
    formatError: 'Enter your e-mail address or phone number.',
    props: {
      label: 'E-mail or phone number',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  email: {
    pattern: /@/,
    formatError: 'Enter your e-mail address.',
    props: {
      label: 'E-mail address',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    pattern: /^[^@]+$/,
    formatError: 'Enter your phone number.',
    props: { label: 'Phone number', inputMode: 'tel', autoComplete: 'tel' },
  },
};

interface AddressFormProps {
  kind: AddressKind | 'any';
  onCodeSent(sentCode: Schemas['CodeRequestResponse']): void;
}

export function AddressForm({ kind, onCodeSent }: AddressFormProps) {
  const { api, platform } = useServices();
  const { pattern, formatError, props } = FIELDS[kind];
  const [address, setAddress] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const request = useRequest(async () => {
    setIsSubmitted(true);
    if (pattern.test(address)) {
      const response = await api.call('post', '/auth/request', {
        body: { address, region: platform.device.region },
      });
      onCodeSent(response);
    }
  });

  function changeAddress(text: string): void {
    setAddress(text);
    setIsSubmitted(false);
    request.clearError();
  }

  return (
    <>
      <TextField
        {...props}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={request.run}
        error={
          isSubmitted && !pattern.test(address)
            ? formatError
            : request.errorMessage
        }
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button
        label="Send me a code"
        disabled={request.isRateLimited}
        isLoading={request.isRunning}
        onPress={request.run}
      />
    </>
  );
}
