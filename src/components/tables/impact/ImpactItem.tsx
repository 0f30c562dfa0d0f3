import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { spacing } from '../../../theme/Theme';
import { Icon, Text } from '../../ui';

interface ImpactItemProps {
  description: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A card row whose description is never truncated, unlike that of a `ListRow`. */
export function ImpactItem({
  description,
  onPress,
  children,
}: ImpactItemProps) {
  const { colors } = useTheme();
  const content = (
    <View style={styles.content}>
      {children}
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.item}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.item,
        pressed && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {content}
      <Icon name="chevron-right" color="borderStrong" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
});
