import { useWindowDimensions } from 'react-native';
import { useIsKeyboardOpen } from '@/hooks/layout/useIsKeyboardOpen';

const MIN_REGULAR_HEIGHT = 640;

/** True on a small phone, and on any phone while its keyboard is open. */
export function useIsCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  return useIsKeyboardOpen() || height < MIN_REGULAR_HEIGHT;
}
