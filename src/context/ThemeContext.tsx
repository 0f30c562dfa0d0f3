import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { darkTheme, lightTheme, type Theme } from '../theme/Theme';
import { useSessionStore } from './AppContext';

interface ThemeContextValue extends Theme {
  isMotionReduced: boolean;
}

const ThemeContext = createContext<ThemeContextValue>({
  ...lightTheme,
  isMotionReduced: false,
});

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useSessionStore(state => state.themePreference);
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const scheme = preference === 'system' ? systemScheme : preference;
  const value = useMemo(
    () => ({
      ...(scheme === 'dark' ? darkTheme : lightTheme),
      isMotionReduced,
    }),
    [scheme, isMotionReduced],
  );

  // The system draws dialogs, pickers, keyboards and header buttons in this scheme.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return <ThemeContext value={value}>{children}</ThemeContext>;
}

/** Gives `children` the opposite theme, so that they stand out from any surface. */
export function InvertedThemeProvider({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const value = useMemo(
    () => ({ ...theme, ...(theme.isDark ? lightTheme : darkTheme) }),
    [theme],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): ThemeContextValue {
  return useContext(ThemeContext);
}
