export type HapticFeedback = 'completion' | 'selection' | 'swipe';

export interface Haptics {
  /** Does nothing if the phone cannot vibrate, or if the user has disabled touch feedback. */
  playFeedback(feedback: HapticFeedback): void;
}
