import { useTheme } from '../context/ThemeContext';
import type { ControlAppearance } from '../services/DeviceControls';

export function useControlAppearance(): ControlAppearance {
  const { colors, isDark } = useTheme();
  return {
    colorScheme: isDark ? 'dark' : 'light',
    accentColor: colors.primary,
    textColor: colors.text,
  };
}
