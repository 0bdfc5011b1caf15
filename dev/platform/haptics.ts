import type { Haptics } from '@/platform/haptics';

export const haptics: Haptics = {
  playFeedback: feedback => console.debug(`haptic feedback: ${feedback}`),
};
