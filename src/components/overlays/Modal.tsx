// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import { Modal as NativeModal, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsContentHidden } from '@/redux/account/lock';

/** Use this instead of React Native's modal, whose own window would show above the lock screen. */
export function Modal(props: ModalProps & { onRequestClose(): void }) {
  useCloseOnBlur(props.onRequestClose);
  const isHidden = useAppSelector(selectIsContentHidden);
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return isHidden ? null : (
    <NativeModal
      statusBarTranslucent
      animationType={animationType}
      {...props}
    />
  );
}
