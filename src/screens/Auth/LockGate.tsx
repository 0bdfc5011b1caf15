import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from '@/hooks/device/useBackHandler';
import { useIsAppInactive } from '@/hooks/device/useIsAppInactive';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsContentHidden } from '@/redux/account/lock';
import { LaunchScreen } from './LaunchScreen';
import { styles } from './LockGate.styles';
import { LockScreen } from './LockScreen';

/** Mounts `children` at the first unlock. A later lock only hides them, so an editor keeps its draft. */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useAppSelector(state => state.lock.isLocked);
  // iOS takes the app switcher's snapshot before the app can render its move to the background.
  const isInactive = useIsAppInactive();
  const isHidden = useAppSelector(
    state =>
      selectIsContentHidden(state) || (state.lock.isEnabled && isInactive),
  );
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }

  // Neither typing nor Android's back button may reach the hidden screen.
  const coversScreen = isLocked && hasUnlocked;
  useBackHandler(() => {}, coversScreen);
  useEffect(() => {
    if (coversScreen) {
      Keyboard.dismiss();
    }
  }, [coversScreen]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? (
            <LockScreen />
          ) : (
            <LaunchScreen isWaitingForServer={false} />
          )}
        </View>
      )}
    </>
  );
}
