import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { headerTitleStyle, monospaceFontFamily } from '../../theme/Theme';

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
      const fontFamily = isMonospace
        ? monospaceFontFamily
        : headerTitleStyle.fontFamily;
      navigation.setOptions({
        title,
        headerTitleStyle: { ...headerTitleStyle, fontFamily },
      });
    }
  }, [navigation, title, isMonospace]);

  useLayoutEffect(() => {
    if (isHiddenTab || !children) {
      return;
    }
    const stackNavigation = navigation.getParent() ?? navigation;
    stackNavigation.setOptions({ headerRight: () => renderActions(children) });
    return () => stackNavigation.setOptions({ headerRight: undefined });
  }, [navigation, isHiddenTab, children]);

  return null;
}

function renderActions(actions: ReactNode): ReactNode {
  return <View style={styles.actions}>{actions}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
