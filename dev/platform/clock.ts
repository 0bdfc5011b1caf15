import axios from 'axios';
import type { Clock } from '@/platform/clock';

const OFFSET_KEY = 'clockOffsetMs';
const POLL_INTERVAL_MS = 1000;

export interface DevClock extends Clock {
  updateOffset(): Promise<void>;
}

/** Follows the development server's clock, and keeps the last offset while offline. */
export async function createDevClock(apiUrl: string): Promise<DevClock> {
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  let requestCount = 0;
  let appliedRequestNumber = 0;

  async function updateOffset(): Promise<void> {
    const requestNumber = ++requestCount;
    const response = await axios
      .get<number>(`${apiUrl}/dev/clock/offset`)
      .catch(() => null);
    // A late response to an earlier request would set the clock back.
    if (response && requestNumber > appliedRequestNumber) {
      appliedRequestNumber = requestNumber;
      offsetMs = Math.round(response.data * 1000);
      localStorage.setItem(OFFSET_KEY, String(offsetMs));
    }
  }

  await updateOffset();
  setInterval(updateOffset, POLL_INTERVAL_MS);
  return { now: () => Date.now() + offsetMs, updateOffset };
}
