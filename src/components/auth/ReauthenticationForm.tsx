import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { Button, FieldError } from '..';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { CodeForm } from './CodeForm';

const DESTINATIONS = [
  { kind: 'email', label: 'E-mail me a code', name: 'your e-mail', icon: Mail },
  {
    kind: 'phone',
    label: 'Text me a code',
    name: 'your phone',
    icon: MessageSquareText,
  },
] as const;

type Destination = (typeof DESTINATIONS)[number] & { address: string };

interface ReauthenticationFormProps {
  /** See `CodeForm`. */
  destructiveLabel?: string;
  submitCode(address: string, code: string): Promise<unknown>;
}

/** Sends a code to one of the account's own addresses, without showing the address, and asks for it. */
export function ReauthenticationForm({
  destructiveLabel,
  submitCode,
}: ReauthenticationFormProps) {
  const { api } = useServices();
  const user = useUser();
  const destinations = DESTINATIONS.flatMap(option => {
    const address = user[option.kind];
    return address ? [{ ...option, address }] : [];
  });
  const [destination, setDestination] = useState<Destination>();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useRequest(async (option: Destination) => {
    setDestination(option);
    await api.call('post', '/auth/request', {
      body: { address: option.address },
    });
    setIsCodeSent(true);
  });

  if (destination && isCodeSent) {
    return (
      <>
        <CodeForm
          address={destination.address}
          addressText={destination.name}
          destructiveLabel={destructiveLabel}
          submitCode={code => submitCode(destination.address, code)}
        />
        {destinations.length > 1 && (
          <Button
            isCompact
            variant="secondary"
            label="Get the code another way"
            onPress={() => setIsCodeSent(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      {destinations.map((option, index) => (
        <Button
          key={option.kind}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={option.icon}
          label={option.label}
          isLoading={request.isRunning && option.kind === destination?.kind}
          onPress={() => request.run(option)}
        />
      ))}
      <FieldError message={request.errorMessage} />
    </>
  );
}
