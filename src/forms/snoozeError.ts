import { getErrorCodeMessage } from '@/services/api/errorMessages';

export function findSnoozeError(
  until: number,
  now: number,
  nextOccurrenceAt: number,
): string | undefined {
  if (until <= now) {
    return 'That time has passed.';
  }
  return until >= nextOccurrenceAt
    ? getErrorCodeMessage('snooze_past_next_occurrence')
    : undefined;
}
