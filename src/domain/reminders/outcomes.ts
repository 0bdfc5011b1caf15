// A history's rules. The server has the same ones; test-vectors/outcomes.json tests both.
import { MINUTE_MS } from '../time';
import { wasAttemptSent, type Delivery } from './occurrences';
import type { ReminderItem } from './reminderList';

const LATE_DELAY_MS = 30 * MINUTE_MS;

/** In order of precedence: a grid cell with several outcomes shows the first. */
export const OUTCOME_KINDS = [
  'missed',
  'not_sent',
  'pending',
  'late',
  'confirmed',
  'confirmed_by_other',
  'paused',
  'skipped',
] as const;

export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

export interface ConfirmationRate {
  confirmedCount: number;
  askedCount: number;
  /** 100 only if nothing was missed; null if nothing was asked. */
  percentage: number | null;
}

export function classifyDelivery(
  delivery: Delivery,
  scheduledAt: number,
): OutcomeKind {
  switch (delivery.status) {
    case 'active':
      return 'pending';
    case 'acknowledged':
    case 'stopped':
      return Date.parse(delivery.ended_at!) - scheduledAt > LATE_DELAY_MS
        ? 'late'
        : 'confirmed';
    case 'exhausted':
      return delivery.attempts.some(wasAttemptSent) ? 'missed' : 'not_sent';
    case 'missed':
      return 'not_sent';
    case 'paused':
      return 'paused';
    default:
      return 'skipped';
  }
}

/** Returns whether another recipient's answer stopped `delivery`, unlike a Mark done for everyone. */
export function isConfirmedByOther(
  delivery: Delivery,
  { reminder, occurrence }: ReminderItem,
): boolean {
  const isSufficientAnswer = (other: Delivery) =>
    other.status === 'acknowledged' &&
    other.ended_at === delivery.ended_at &&
    (other.acknowledgement_method !== 'app' ||
      reminder.is_one_acknowledgement_enough);
  return (
    delivery.status === 'stopped' &&
    Boolean(occurrence?.deliveries.some(isSufficientAnswer))
  );
}

/** Counts only what the person confirmed or missed. */
export function computeRate(kinds: OutcomeKind[]): ConfirmationRate {
  const countKind = (kind: OutcomeKind) =>
    kinds.filter(other => other === kind).length;
  const confirmedCount = countKind('confirmed') + countKind('late');
  const askedCount = confirmedCount + countKind('missed');
  const maxPercentage = confirmedCount === askedCount ? 100 : 99;
  const percentage = Math.min(
    maxPercentage,
    Math.round((100 * confirmedCount) / askedCount),
  );
  return {
    confirmedCount,
    askedCount,
    percentage: askedCount > 0 ? percentage : null,
  };
}
