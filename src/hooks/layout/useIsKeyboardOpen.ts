import { useKeyboardHeight } from './useKeyboardHeight';

export function useIsKeyboardOpen(): boolean {
  return useKeyboardHeight() > 0;
}
