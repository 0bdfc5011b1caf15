import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `loadResult` once `key` has been unchanged for `delayMs`, and returns its latest result.
 * A failure keeps the previous result; a null key clears it.
 */
export function useDebouncedResult<Result>(
  key: string | object | null,
  delayMs: number,
  loadResult: () => Promise<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  const loadLatestResult = useEffectEvent(loadResult);

  useEffect(() => {
    if (key === null) {
      setResult(undefined);
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const [outcome] = await Promise.allSettled([loadLatestResult()]);
      if (isCurrent && outcome.status === 'fulfilled') {
        setResult(outcome.value);
      }
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [key, delayMs]);

  return key === null ? undefined : result;
}
