import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '@/theme';

/** Returns the height at the bottom of the screen that the home indicator and, in a tab, the tab bar cover. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    Math.max(useSafeAreaInsets().bottom, TAB_BAR.inset) +
    (isInTab ? TAB_BAR.height : 0)
  );
}
