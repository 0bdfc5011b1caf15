import type {
  BiometricResult,
  Biometrics,
  BiometricSensor,
} from '@/platform/biometrics';

/** Set this key of `localStorage` to `notEnrolled` or `unavailable`; the default is `available`. */
export const SENSOR_STATUS_KEY = 'biometricSensor';

const RESULT_LABELS: Record<BiometricResult, string> = {
  succeeded: 'Matching face',
  failed: 'Non-matching face',
  cancelled: 'Cancel',
};

export const biometrics: Biometrics = {
  async checkSensor() {
    const status = (localStorage.getItem(SENSOR_STATUS_KEY) ??
      'available') as BiometricSensor['status'];
    return { status, kind: status === 'available' ? 'faceId' : 'unknown' };
  },
  authenticateUser(promptMessage) {
    const dialog = createPrompt(promptMessage);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve =>
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve((dialog.returnValue || 'cancelled') as BiometricResult);
      }),
    );
  },
};

function createPrompt(promptMessage: string): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Simulated Face ID';
  dialog.style.cssText =
    'display: grid; gap: 8px; width: 220px; border: 0; border-radius: 20px; font: 600 15px sans-serif; text-align: center';
  dialog.append(`Simulated Face ID: ${promptMessage}`);
  for (const [result, label] of Object.entries(RESULT_LABELS)) {
    const button = document.createElement('button');
    button.textContent = label;
    button.style.cssText =
      'min-height: 44px; border: 0; border-radius: 12px; font: inherit';
    button.addEventListener('click', () => dialog.close(result));
    dialog.append(button);
  }
  return dialog;
}
