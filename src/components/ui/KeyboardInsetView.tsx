import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

/**
 * Keeps its children above the keyboard. It must reach the bottom edge of the window.
 * Unlike KeyboardAvoidingView, it also avoids a keyboard that was open before it mounted.
 */
export function KeyboardInsetView({ style, ...props }: ViewProps) {
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const navigationBarHeight = Platform.OS === 'android' ? insets.bottom : 0;
  const paddingBottom =
    keyboardHeight > 0 ? keyboardHeight + navigationBarHeight : 0;

  return <View {...props} style={[style, { paddingBottom }]} />;
}
