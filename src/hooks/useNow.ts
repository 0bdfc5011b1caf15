import { useSyncExternalStore } from 'react';
import { floorToMinute, getLocalDate } from '@/domain/time';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `deriveValue` of the current instant, and renders again when that value changes. */
function useClockValue<Value>(deriveValue: (now: number) => Value): Value {
  const { clock } = useServices().platform;
  return useSyncExternalStore(subscribeToClock, () => deriveValue(clock.now()));
}

/** Returns the start of the current minute. Call it in a screen, not in each row. */
export function useNow(): number {
  return useClockValue(floorToMinute);
}

export function useToday(): string {
  return useClockValue(getLocalDate);
}

/** Returns the time until `deadline` as `m:ss`, or null once it has passed. */
export function useCountdown(deadline: number): string | null {
  return useClockValue(now => {
    const seconds = Math.ceil((deadline - now) / 1000);
    return seconds > 0
      ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
      : null;
  });
}
