import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/theme';

/** Returns the window's width divided by the system's and the app's text scales. */
export function useRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTheme().textScale);
}
