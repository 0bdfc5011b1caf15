import { useRef, useState } from 'react';
import { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import { useCountdown } from './useNow';
import { useServices } from './useServices';

export interface RequestState<Arguments extends unknown[]> {
  /** Runs the request, unless it is already running. */
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
  /** True until the wait time of a 429 response has passed. */
  isRateLimited: boolean;
  errorMessage: string | undefined;
  clearError(): void;
}

/** Tracks a request that needs a connection: its progress, its error in the user's words, and any wait time. */
export function useRequest<Arguments extends unknown[]>(
  sendRequest: (...args: Arguments) => Promise<unknown>,
): RequestState<Arguments> {
  const { clock } = useServices().platform;
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [retryAt, setRetryAt] = useState(0);
  const waitText = useCountdown(retryAt);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await sendRequest(...args);
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.code === 'rate_limited' &&
        error.retryAfterSeconds
      ) {
        setRetryAt(clock.now() + error.retryAfterSeconds * 1000);
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return {
    run,
    isRunning,
    isRateLimited: waitText !== null,
    errorMessage: waitText
      ? `Too many tries. Try again in ${waitText}.`
      : errorMessage,
    clearError: () => setErrorMessage(undefined),
  };
}
