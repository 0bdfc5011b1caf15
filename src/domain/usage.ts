import type { Schemas } from '@/services/api/types';

export type LimitName = Schemas['LimitName'];
export type LimitUsage = Schemas['LimitUsage'];

const WARNING_FRACTION = 0.9;

export const SPACE_LIMIT_NAMES: LimitName[] = [
  'expenses',
  'settlements',
  'bills',
  'categories',
];

/** Without `spaceId`, a limit per space returns the amount of the fullest space. */
export function getUsedAmount(
  { amounts }: LimitUsage,
  spaceId?: string,
): number {
  return spaceId
    ? (amounts[spaceId] ?? 0)
    : Math.max(0, ...Object.values(amounts));
}

export function isNearLimit(usage: LimitUsage, spaceId?: string): boolean {
  return getUsedAmount(usage, spaceId) >= usage.maximum * WARNING_FRACTION;
}
