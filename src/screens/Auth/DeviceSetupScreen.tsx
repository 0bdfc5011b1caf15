import { useCallback, useEffect } from 'react';
import { Button, Screen } from '@/components';
import {
  useBiometricSensor,
  useEnableLock,
} from '@/hooks/device/useBiometrics';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { LOCK_TIMEOUT_MINUTES } from '@/redux/account/lock';
import { updatePreferences, type SetupStep } from '@/redux/account/preferences';
import {
  AlarmScene,
  LockScene,
  NotificationScene,
} from './components/SetupScenes';
import { Slide, type SlideProps } from './components/Slide';
import { StepDots } from './components/StepDots';
import { LaunchScreen } from './LaunchScreen';

const STEPS: SetupStep[] = ['notifications', 'alarms', 'biometrics'];
/** Only some Android phones have the second step, so it shares the first one's dot. */
const DOT_INDEXES = { notifications: 0, alarms: 0, biometrics: 1 };
const DOT_COUNT = 2;

/** What follows a sign-in. A step that this phone doesn't need, or can't do, is skipped. */
export function DeviceSetupScreen({ step }: { step: SetupStep }) {
  switch (step) {
    case 'notifications':
      return <NotificationOffer />;
    case 'alarms':
      return <AlarmOffer />;
    case 'biometrics':
      return <BiometricOffer />;
  }
}

function NotificationOffer() {
  const { status, requestPermission } = useNotificationPermission();
  return (
    <Offer
      step="notifications"
      isSkipped={status !== 'undetermined'}
      scene={<NotificationScene />}
      title="Hear it here first"
      message="Belfry starts with a notification. Answer it, and there’s no need for a text or a call."
      acceptLabel="Allow notifications"
      acceptOffer={() => requestPermission().then(() => true)}
    />
  );
}

/** The step ends when the user returns from the system's settings with the permission. */
function AlarmOffer() {
  const { status, allowsExactAlarms, changePermission } =
    useNotificationPermission();
  return (
    <Offer
      step="alarms"
      isSkipped={status !== 'granted' || allowsExactAlarms}
      scene={<AlarmScene />}
      title="Ring on the minute"
      message="Your phone can hold a reminder back to save battery. Allow “Alarms & reminders”, and it rings on time."
      acceptLabel="Open the setting"
      acceptOffer={() => changePermission().then(() => false)}
    />
  );
}

function BiometricOffer() {
  const sensor = useBiometricSensor();
  const enableLock = useEnableLock();
  if (sensor.status === undefined) {
    return <LaunchScreen isWaitingForServer={false} />;
  }
  return (
    <Offer
      step="biometrics"
      isSkipped={sensor.status !== 'available'}
      scene={<LockScene icon={sensor.icon} />}
      title="For your eyes only"
      message={`Belfry can ask for ${sensor.name} when it opens, and after ${LOCK_TIMEOUT_MINUTES} minutes away.`}
      acceptLabel={`Use ${sensor.name}`}
      acceptOffer={enableLock}
    />
  );
}

interface OfferProps extends SlideProps {
  step: SetupStep;
  isSkipped: boolean;
  acceptLabel: string;
  /** Resolves to whether the step is finished. */
  acceptOffer(): Promise<boolean>;
}

function Offer({
  step,
  isSkipped,
  acceptLabel,
  acceptOffer,
  ...slide
}: OfferProps) {
  const dispatch = useAppDispatch();
  const stepIndex = STEPS.indexOf(step);
  const finishStep = useCallback(
    () =>
      dispatch(updatePreferences({ setupStep: STEPS[stepIndex + 1] ?? null })),
    [dispatch, stepIndex],
  );
  const acceptance = useRequest(async () => {
    if (await acceptOffer()) {
      await finishStep();
    }
  });

  useEffect(() => {
    if (isSkipped) {
      finishStep();
    }
  }, [isSkipped, finishStep]);

  if (isSkipped) {
    return <LaunchScreen isWaitingForServer={false} />;
  }
  return (
    <Screen
      footer={
        <>
          <StepDots index={DOT_INDEXES[step]} count={DOT_COUNT} />
          <Button label={acceptLabel} onPress={acceptance.run} />
          <Button variant="text" label="Not now" onPress={finishStep} />
        </>
      }
    >
      <Slide {...slide} />
    </Screen>
  );
}
