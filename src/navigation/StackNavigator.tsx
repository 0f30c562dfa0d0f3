import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayStore } from '../context/OverlayContext';
import { useTheme } from '../context/ThemeContext';
import { headerTitleStyle, type Theme } from '../theme/Theme';
import { stackRoutes } from './routes';
import { renderScreenLayout } from './ScreenLayout';
import type { RootStackParamList, RouteName, StackRoute } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const routeEntries = Object.entries(stackRoutes) as [
  RouteName,
  StackRoute<RouteName>,
][];

export interface StackNavigatorProps {
  /** The screens to open with, instead of the Database list. */
  initialState?: InitialState;
}

/** The screens of a signed-in user. */
export function StackNavigator({ initialState }: StackNavigatorProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { hideErrorToast } = useOverlayStore().getState();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const screenOptions: NativeStackNavigationOptions = {
    headerShadowVisible: false,
    headerTintColor: theme.colors.text,
    headerTitleStyle,
    headerBackButtonDisplayMode: 'minimal',
    // The menu pops several screens at once, which `usePreventRemove` cannot intercept.
    headerBackButtonMenuEnabled: false,
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onStateChange={hideErrorToast}
    >
      <Stack.Navigator
        initialRouteName="DatabaseList"
        screenOptions={screenOptions}
        screenLayout={renderScreenLayout}
      >
        {routeEntries.map(([name, { component, titleKey }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: titleKey ? t(titleKey) : '' }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function toNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
