import { Icon, SwitchRow } from '@/components';
import {
  useBiometricSensor,
  useEnableLock,
} from '@/hooks/device/useBiometrics';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { disableLock, LOCK_TIMEOUT_MINUTES } from '@/redux/account/lock';

const SUBTITLES = {
  available: `At launch and after ${LOCK_TIMEOUT_MINUTES} minutes away`,
  notEnrolled: 'First add a fingerprint or face in your phone’s settings',
  unavailable: 'Not available on this phone',
};

export function LockRow() {
  const dispatch = useAppDispatch();
  const { status = 'available', name, icon } = useBiometricSensor();
  const isEnabled = useAppSelector(state => state.lock.isEnabled);
  const enableLock = useEnableLock();
  const toggle = useRequest(() =>
    isEnabled ? dispatch(disableLock()) : enableLock(),
  );
  return (
    <SwitchRow
      title={`Lock with ${name}`}
      subtitle={toggle.errorMessage ?? SUBTITLES[status]}
      leading={<Icon icon={icon} />}
      disabled={!isEnabled && status !== 'available'}
      value={isEnabled}
      onChange={() => toggle.run()}
    />
  );
}
