import { useKeyboardHeight } from './useKeyboardHeight';

/** Returns whether the software keyboard is on screen. */
export function useKeyboardVisibility(): boolean {
  return useKeyboardHeight() > 0;
}
