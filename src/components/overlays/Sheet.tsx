import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/device/useBackHandler';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { createStyles, GAP, GUTTER, RADII } from '@/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { useSheetRegistration } from './SheetProvider';
import { Text } from '../Text';

export const IsInSheetContext = createContext(false);

const FULL_HEIGHT = ['100%'];

export interface SheetProps {
  title: string;
  message?: string;
  /** Fills the screen and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  /** Replaces the close icon, for a sheet whose choices apply at once. */
  hasDoneButton?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content renders outside the screen's React context. */
export function Sheet({
  title,
  message,
  isFullHeight,
  hasDoneButton,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useSheetRegistration();
  useBackHandler(onClose);
  useCloseOnBlur(onClose);

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.content, isFullHeight && styles.fullHeight]}
    >
      <Row>
        <Column flex={1} gap={2}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="muted">
              {message}
            </Text>
          ) : null}
        </Column>
        {hasDoneButton ? (
          <Button isCompact label="Done" onPress={onClose} />
        ) : (
          <IconButton
            icon={X}
            variant="inset"
            label="Close"
            onPress={onClose}
          />
        )}
      </Row>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      topInset={insets.top + GAP}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      // The library also reports the end of the closing animation that follows an unmount.
      onDismiss={() => modalRef.current && onClose()}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
          <View style={{ height: Math.max(insets.bottom, GUTTER) }} />
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: 10 },
  handle: {
    width: 48,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: GAP, paddingHorizontal: GUTTER },
  fullHeight: { flex: 1 },
}));
