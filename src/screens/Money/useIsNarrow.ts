import { useRelativeWidth } from '@/hooks/layout/useRelativeWidth';

const MIN_REGULAR_WIDTH = 300;

/** Whether a split's rows and tabs need their compact form to fit on one line each. */
export function useIsNarrow(): boolean {
  return useRelativeWidth() < MIN_REGULAR_WIDTH;
}
