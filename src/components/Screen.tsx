import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { useKeyboardHeight } from '@/hooks/layout/useKeyboardHeight';
import { useScrollToFocusedInput } from '@/hooks/layout/useScrollToFocusedInput';
import { useServices } from '@/hooks/useServices';
import { createStyles, GAP, GUTTER, useTheme } from '@/theme';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import {
  ScrollActivityProvider,
  useScrollActivityHandler,
} from './ScrollActivity';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  backgroundColor?: string;
}

/** The root of every screen. */
export function Screen({ children, footer, backgroundColor }: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  // KeyboardAvoidingView ignores a keyboard that stays open from the previous screen.
  const keyboardHeight = useKeyboardHeight();
  return (
    <View
      style={[
        styles.screen,
        { paddingBottom: keyboardHeight },
        Boolean(backgroundColor) && { backgroundColor },
      ]}
    >
      <ScrollActivityProvider>{children}</ScrollActivityProvider>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: keyboardHeight > 0 ? GAP : bottomInset },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

/** Returns the props of a scroll view that shows synced records: pull to refresh, and room for floating controls. */
export function useSyncedScrollProps({ isUnderStatusBar = false } = {}) {
  const insets = useSafeAreaInsets();
  const { accountSync } = useServices();
  const color = useTheme().tones.accent.strong;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await accountSync.syncNow();
    setIsRefreshing(false);
  }

  return {
    onScroll: useScrollActivityHandler(),
    scrollEventThrottle: 16,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshRecords}
        tintColor={color}
        colors={[color]}
        progressViewOffset={isUnderStatusBar ? insets.top : 0}
      />
    ),
    contentContainerStyle: {
      paddingBottom: useBottomInset() + FLOATING_BUTTON_SIZE + 2 * GAP,
    },
  };
}

interface ScrollAreaProps {
  /** Scrolls with the content, without the side gutters. */
  header?: ReactNode;
  /** A form has no pull to refresh and no floating controls. */
  isForm?: boolean;
  children: ReactNode;
}

export function ScrollArea({ header, isForm, children }: ScrollAreaProps) {
  const styles = useStyles();
  const focusScrollProps = useScrollToFocusedInput();
  const syncedScrollProps = useSyncedScrollProps({
    isUnderStatusBar: Boolean(header),
  });
  const formScrollProps = {
    contentContainerStyle: { paddingBottom: useBottomInset() },
  };
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...focusScrollProps}
        {...(isForm ? formScrollProps : syncedScrollProps)}
        onScroll={event => {
          focusScrollProps.onScroll?.(event);
          syncedScrollProps.onScroll(event);
        }}
      >
        {header}
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {header ? <StatusBarBackdrop /> : null}
    </>
  );
}

/** Keeps the tint behind the status bar after a header has scrolled away. */
export function StatusBarBackdrop() {
  return (
    <View
      style={[useStyles().statusBar, { height: useSafeAreaInsets().top }]}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: tones.accent.tint,
  },
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GAP },
  content: { gap: GAP, paddingHorizontal: GUTTER },
}));
