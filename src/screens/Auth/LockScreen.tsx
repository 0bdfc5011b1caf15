import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useRef, useState } from 'react';
import { Button, FieldError } from '@/components';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { useBiometricSensor } from '@/hooks/device/useBiometrics';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  MAX_FAILURE_COUNT,
  unlockWithBiometrics,
  unlockWithCode,
} from '@/redux/account/lock';
import { signOut } from '@/redux/account/session';
import { formatCount } from '@/text/phrases';
import { AuthLayout } from './components/AuthLayout';
import { LaunchScreen } from './LaunchScreen';

export function LockScreen() {
  const dispatch = useAppDispatch();
  const sensor = useBiometricSensor();
  const { failureCount, backgroundedAt } = useAppSelector(state => state.lock);
  const [prefersCode, setPrefersCode] = useState(false);
  const prompt = useRequest(() => dispatch(unlockWithBiometrics()));
  const hasPromptedRef = useRef(false);
  const remainingCount = MAX_FAILURE_COUNT - failureCount;
  const canUseSensor = sensor.status === 'available' && remainingCount > 0;

  useEffect(() => {
    if (canUseSensor && backgroundedAt === null && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      prompt.run();
    }
  });

  if (sensor.status === undefined) {
    return <LaunchScreen isWaitingForServer={false} />;
  }
  if (canUseSensor && !prefersCode) {
    return (
      <AuthLayout
        icon={LockKeyhole}
        title="Belfry is locked"
        message="Your reminders still go out."
      >
        {failureCount > 0 && (
          <FieldError
            message={`Not recognised. ${formatCount(remainingCount, 'try', 'tries')} left.`}
          />
        )}
        <Button
          icon={sensor.icon}
          label={`Unlock with ${sensor.name}`}
          onPress={prompt.run}
        />
        <Button
          variant="text"
          label="Use a code instead"
          onPress={() => setPrefersCode(true)}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      icon={KeyRound}
      title="Unlock with a code"
      message={describeCodeReason(remainingCount, canUseSensor)}
    >
      <ReauthenticationForm
        submitCode={(address, code) => dispatch(unlockWithCode(address, code))}
      />
      {canUseSensor ? (
        <Button
          variant="text"
          label={`Use ${sensor.name}`}
          onPress={() => setPrefersCode(false)}
        />
      ) : (
        // Whoever holds a locked phone must not be able to discard its queued writes.
        <Button
          variant="text"
          label="Sign out"
          onPress={() => dispatch(signOut({ deletesQueue: false }))}
        />
      )}
    </AuthLayout>
  );
}

function describeCodeReason(
  remainingCount: number,
  canUseSensor: boolean,
): string {
  if (canUseSensor) {
    return 'We’ll send you a 6-digit code.';
  }
  return remainingCount > 0
    ? 'Fingerprint and face unlock aren’t available on this phone right now.'
    : `You weren’t recognised ${MAX_FAILURE_COUNT} times, so Belfry needs a one-time code.`;
}
