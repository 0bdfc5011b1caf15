import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showToast, type IconComponent } from '@/components';
import type { BiometricSensor } from '@/platform/biometrics';
import { enableLock } from '@/redux/account/lock';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

interface SensorDescription {
  /** Undefined until the first check ends. */
  status: BiometricSensor['status'] | undefined;
  name: string;
  icon: IconComponent;
}

const SENSOR_APPEARANCE = {
  faceId: { name: 'Face ID', icon: ScanFace },
  touchId: { name: 'Touch ID', icon: Fingerprint },
  unknown: { name: 'fingerprint or face', icon: Fingerprint },
};

/** Describes the sensor, which is checked again whenever the app resumes. */
export function useBiometricSensor(): SensorDescription {
  const { biometrics } = useServices().platform;
  const [sensor, setSensor] = useState<BiometricSensor>();
  useEffect(() => {
    const checkSensor = () => biometrics.checkSensor().then(setSensor);
    checkSensor();
    const subscription = AppState.addEventListener(
      'change',
      status => status === 'active' && checkSensor(),
    );
    return () => subscription.remove();
  }, [biometrics]);
  return {
    status: sensor?.status,
    ...SENSOR_APPEARANCE[sensor?.kind ?? 'unknown'],
  };
}

/** Returns a function that prompts, reports a failure, and resolves to whether the lock is now enabled. */
export function useEnableLock(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  return async () => {
    const result = await dispatch(enableLock());
    if (result === 'failed') {
      showToast('You weren’t recognised, so the lock is still off.');
    }
    return result === 'succeeded';
  };
}
