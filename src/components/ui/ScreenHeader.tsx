import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monospaceFontFamily, typography } from '../../theme/Theme';

interface ScreenHeaderProps {
  /** Replaces the route's title. Tabs leave it unset, since their header names the database. */
  title?: string;
  isMonospace?: boolean;
  /** The buttons at the header's trailing edge. */
  children?: ReactNode;
}

/** Configures the native header of the enclosing stack screen, from a screen or from a tab. */
export function ScreenHeader({
  title,
  isMonospace,
  children,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isHiddenTab = useNavigationState(
    state =>
      state.type === 'tab' && state.routes[state.index].key !== route.key,
  );

  useLayoutEffect(() => {
    if (title !== undefined) {
      const { fontSize, fontWeight } = typography.heading;
      const headerTitleStyle = {
        fontSize,
        fontWeight,
        ...(isMonospace && { fontFamily: monospaceFontFamily }),
      };
      navigation.setOptions({ title, headerTitleStyle });
    }
  }, [navigation, title, isMonospace]);

  useLayoutEffect(() => {
    if (isHiddenTab || !children) {
      return;
    }
    const stackNavigation = navigation.getParent() ?? navigation;
    const actions = <View style={styles.actions}>{children}</View>;
    stackNavigation.setOptions({ headerRight: () => actions });
    return () => stackNavigation.setOptions({ headerRight: undefined });
  }, [navigation, isHiddenTab, children]);

  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
