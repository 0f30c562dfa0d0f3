import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardVisibility } from './useKeyboardVisibility';

/** Returns the bottom safe-area inset of a screen, or 0 when the tab bar or the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useKeyboardVisibility();
  return isInsideTabs || isKeyboardVisible ? 0 : bottom;
}
