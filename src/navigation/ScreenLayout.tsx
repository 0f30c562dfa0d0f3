import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardInsetView, OfflineBanner } from '../components/ui';
import { useTheme } from '../context/ThemeContext';
import { useIsOffline } from '../hooks/useIsOffline';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Surrounds each stack screen. An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */
function ScreenLayout({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();

  return (
    <KeyboardInsetView
      style={[
        styles.screen,
        {
          borderColor: colors.border,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isOffline && <OfflineBanner />}
      <View style={styles.content}>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </View>
    </KeyboardInsetView>
  );
}

export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, borderTopWidth: 1 },
  content: { flex: 1 },
});
