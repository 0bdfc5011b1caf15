export interface BiometricSensor {
  /** `unavailable` covers no hardware, a denied permission and the system's lockout. */
  status: 'available' | 'notEnrolled' | 'unavailable';
  /** Android does not report the kind. */
  kind: 'faceId' | 'touchId' | 'unknown';
}

export type BiometricResult = 'succeeded' | 'failed' | 'cancelled';

export interface Biometrics {
  checkSensor(): Promise<BiometricSensor>;
  /** Shows the system's prompt, which can allow several tries before it fails. */
  authenticateUser(promptMessage: string): Promise<BiometricResult>;
}
