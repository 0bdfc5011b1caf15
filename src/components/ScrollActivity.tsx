import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const IDLE_TIMEOUT_MS = 700;

export const IsScrollingDownContext = createContext(false);
const SetIsScrollingDownContext = createContext<(value: boolean) => void>(
  () => {},
);

/** Connects a screen's scroll view to its floating button, without rendering the rest of the screen again. */
export function ScrollActivityProvider({ children }: { children: ReactNode }) {
  const [isScrollingDown, setIsScrollingDown] = useState(false);
  return (
    <SetIsScrollingDownContext value={setIsScrollingDown}>
      <IsScrollingDownContext value={isScrollingDown}>
        {children}
      </IsScrollingDownContext>
    </SetIsScrollingDownContext>
  );
}

export function useScrollActivityHandler() {
  const setIsScrollingDown = useContext(SetIsScrollingDownContext);
  const offsetRef = useRef(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () => () => {
      clearTimeout(timerRef.current);
      setIsScrollingDown(false);
    },
    [setIsScrollingDown],
  );

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    // The offset is negative during a pull to refresh.
    const offset = Math.max(0, nativeEvent.contentOffset.y);
    if (offset === offsetRef.current) {
      return;
    }
    setIsScrollingDown(offset > offsetRef.current);
    offsetRef.current = offset;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => setIsScrollingDown(false),
      IDLE_TIMEOUT_MS,
    );
  };
}
