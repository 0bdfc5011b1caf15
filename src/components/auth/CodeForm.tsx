import { parseDigits } from 'libphonenumber-js/max';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FieldError, Text, TextField } from '..';
import { formatAddress } from '@/domain/addresses';
import { useCountdown } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
  /** The address that a code has just been sent to. */
  address: string;
  /** Whether the code was sent only if `address` has an account. */
  requiresAccount?: boolean;
  /** Replaces the address in the text. */
  addressText?: string;
  /** The label of an action that cannot be undone. The code is then submitted only by that button. */
  destructiveLabel?: string;
  submitCode(code: string): Promise<unknown>;
}

export function CodeForm({
  address,
  requiresAccount: initiallyRequiresAccount = false,
  addressText = formatAddress(address),
  destructiveLabel,
  submitCode,
}: CodeFormProps) {
  const { api, platform } = useServices();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => platform.clock.now());
  const [requiresAccount, setRequiresAccount] = useState(
    initiallyRequiresAccount,
  );
  const resendCountdown = useCountdown(sentAt + RESEND_DELAY_MS);
  const submission = useRequest(submitCode);
  const resend = useRequest(async () => {
    const response = await api.call('post', '/auth/request', {
      body: { address },
    });
    setRequiresAccount(response.requires_account);
    setSentAt(platform.clock.now());
    changeCode('');
  });

  function changeCode(text: string): void {
    const digits = parseDigits(text).slice(0, CODE_LENGTH);
    setCode(digits);
    submission.clearError();
    if (
      !destructiveLabel &&
      digits.length === CODE_LENGTH &&
      digits !== code &&
      !submission.isRateLimited
    ) {
      submission.run(digits);
    }
  }

  return (
    <>
      <Text color="muted">
        {requiresAccount
          ? `If ${addressText} already has an account, we sent it a code. Belfry can’t text new numbers any more today, so for those, use e-mail or try tomorrow.`
          : `We sent a code to ${addressText}. It works for 10 minutes.`}
      </Text>
      <TextField
        autoFocus
        label="6-digit code"
        variant="title"
        value={code}
        onChangeText={changeCode}
        error={submission.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        variant={destructiveLabel ? 'danger' : 'primary'}
        label={destructiveLabel ?? 'Continue'}
        disabled={code.length < CODE_LENGTH || submission.isRateLimited}
        isLoading={submission.isRunning}
        onPress={() => submission.run(code)}
      />
      <Button
        variant="text"
        label={
          resendCountdown
            ? `Send a new code in ${resendCountdown}`
            : 'Send a new code'
        }
        disabled={resendCountdown !== null || resend.isRateLimited}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      <FieldError message={resend.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 8 },
});
