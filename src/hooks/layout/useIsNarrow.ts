import { useRelativeWidth } from './useRelativeWidth';

const MIN_REGULAR_WIDTH = 300;

/** Whether the window is too narrow, for its text size, to fit an avatar, a name and a control on one line. */
export function useIsNarrow(): boolean {
  return useRelativeWidth() < MIN_REGULAR_WIDTH;
}
