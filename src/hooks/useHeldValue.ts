import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

const HOLD_DURATION_MS = 1200;

/**
 * Returns `value`, and a function that keeps the current result for a moment, so that a list does not move under a second tap.
 * A new `resetKey` ends the hold.
 */
export function useHeldValue<Value>(
  value: Value,
  resetKey = '',
): [Value, () => void] {
  const [held, setHeld] = useState<{ value: Value; resetKey: string }>();
  const result = held?.resetKey === resetKey ? held.value : value;
  const latestRef = useRef({ value: result, resetKey });

  useLayoutEffect(() => {
    latestRef.current = { value: result, resetKey };
  });

  useEffect(() => {
    const timer =
      held && setTimeout(() => setHeld(undefined), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const holdValue = useCallback(() => setHeld(latestRef.current), []);
  return [result, holdValue];
}
