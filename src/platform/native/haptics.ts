import {
  AndroidHaptics,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../haptics';

/** Unlike the vibrator, these follow the system's touch feedback setting. Android 7 has all of them. */
const ANDROID_EFFECTS = {
  completion: AndroidHaptics.Virtual_Key,
  selection: AndroidHaptics.Clock_Tick,
  swipe: AndroidHaptics.Context_Click,
};

const IOS_EFFECTS = {
  completion: notificationAsync,
  selection: selectionAsync,
  swipe: impactAsync,
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    const effect =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(ANDROID_EFFECTS[feedback])
        : IOS_EFFECTS[feedback]();
    effect.catch(error => console.warn(`feedback=${feedback} failed`, error));
  },
};
