import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useKeyboardHeight } from '@/hooks/layout/useKeyboardHeight';
import { useRelativeWidth } from '@/hooks/layout/useRelativeWidth';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsContentHidden } from '@/redux/account/lock';
import { groupWrites } from '@/redux/sync/writeQueue';
import {
  createStyles,
  GAP,
  GUTTER,
  RADII,
  SHADOWS,
  TAB_BAR,
  TOAST_TIMEOUT_MS,
  TOUCH_TARGET,
} from '@/theme';
import { FLOATING_BUTTON_SIZE } from '../FloatingButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_WIDTH_BESIDE_BUTTON = 350;
const FLOATING_BUTTON_OFFSET = FLOATING_BUTTON_SIZE + GAP;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export interface ToastProps {
  message: string;
  undo?: () => void;
}

export function showToast(message: string, undo?: ToastProps['undo']): void {
  Toast.show({
    type: 'message',
    props: { message, undo },
    onShow: () => AccessibilityInfo.announceForAccessibility(message),
  });
}

export function hideToast(): void {
  Toast.hide();
}

function useFitsBesideButton(): boolean {
  return useRelativeWidth() >= MIN_WIDTH_BESIDE_BUTTON;
}

function ToastContent({ message, undo }: ToastProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const fitsBesideButton = useFitsBesideButton();

  function undoAction(): void {
    hideToast();
    dispatch(groupWrites(() => undo?.()));
  }

  return (
    <View
      role="status"
      style={[styles.toast, fitsBesideButton && styles.besideButton]}
    >
      <Text
        variant="caption"
        color="onStrong"
        numberOfLines={3}
        style={styles.message}
      >
        {message}
      </Text>
      {undo && (
        <Touchable label="Undo" onPress={undoAction} style={styles.action}>
          <Text variant="button" color="onStrong">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastContent {...props} />,
  success: () => null,
};

/** Positions toasts above the tab bar or a footer, and beside or above the floating button. A locked app shows none. */
export function ToastHost() {
  // The library avoids the keyboard on iOS only.
  const coveredHeight = Math.max(
    useKeyboardHeight(),
    useSafeAreaInsets().bottom,
    TAB_BAR.inset,
  );
  const buttonOffset = useFitsBesideButton() ? 0 : FLOATING_BUTTON_OFFSET;
  const isHidden = useAppSelector(selectIsContentHidden);
  const reducesMotion = useReducedMotion();
  return isHidden ? null : (
    <Toast
      config={CONFIG}
      position="bottom"
      animationConfig={reducesMotion ? NO_ANIMATION : undefined}
      avoidKeyboard={false}
      bottomOffset={coveredHeight + TAB_BAR.height + GAP + buttonOffset}
      visibilityTime={TOAST_TIMEOUT_MS}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: FLOATING_BUTTON_SIZE,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  besideButton: { marginRight: GUTTER + FLOATING_BUTTON_OFFSET },
  message: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
