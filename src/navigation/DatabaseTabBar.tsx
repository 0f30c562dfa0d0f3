import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '../components/ui';
import { useTheme } from '../context/ThemeContext';
import { useKeyboardVisibility } from '../hooks/useKeyboardVisibility';
import { radius, sizes, spacing } from '../theme/Theme';
import type { DatabaseTabName } from './types';

const TAB_ICONS: Record<DatabaseTabName, IconName> = {
  Tables: 'table',
  Queries: 'database-search-outline',
  Components: 'code-tags',
  Sites: 'web',
  Files: 'folder-outline',
  Settings: 'cog-outline',
};

/** Sizes each tab by its label. The default bar's equal widths truncate "Components" at 320 points. */
export function DatabaseTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardVisibility();

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const { title } = descriptors[route.key].options;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? colors.primarySoft
                    : colors.surface,
                },
              ]}
            >
              <Icon
                name={TAB_ICONS[route.name as DatabaseTabName]}
                color={color}
              />
            </View>
            <Text
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 2, borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.xs + 2,
  },
  indicator: {
    width: sizes.touchTarget,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  pressed: { opacity: 0.6 },
});
