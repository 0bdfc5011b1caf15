import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';

const SENSOR_KINDS = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'unknown',
} as const;
// iOS describes an LAError: -5 is passcodeNotSet and -7 is biometryNotEnrolled.
const NOT_ENROLLED_PATTERN = /BIOMETRIC_ERROR_NONE_ENROLLED|Code=-[57]\b/;
// -4 is systemCancel, -9 is appCancel and -1004 is notInteractive. A patch resolves Android's equivalents.
const SYSTEM_CANCELLATION_PATTERN = /Code=-(4|9|1004)\b/;

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics: Biometrics = {
  async checkSensor() {
    try {
      const { biometryType, error = '' } = await sensor.isSensorAvailable();
      if (biometryType) {
        return { status: 'available', kind: SENSOR_KINDS[biometryType] };
      }
      return {
        status: NOT_ENROLLED_PATTERN.test(error)
          ? 'notEnrolled'
          : 'unavailable',
        kind: 'unknown',
      };
    } catch {
      return { status: 'unavailable', kind: 'unknown' };
    }
  },
  async authenticateUser(promptMessage) {
    try {
      const { success } = await sensor.simplePrompt({ promptMessage });
      return success ? 'succeeded' : 'cancelled';
    } catch (error) {
      // The library rejects for every outcome except success and the user's cancellation.
      return SYSTEM_CANCELLATION_PATTERN.test(String(error))
        ? 'cancelled'
        : 'failed';
    }
  },
};
