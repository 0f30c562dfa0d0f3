import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/Theme';
import { Text } from '../../ui';

interface ImpactItemProps {
  description: string;
  children: ReactNode;
}

/** A card row whose description is never truncated, unlike that of a `ListRow`. */
export function ImpactItem({ description, children }: ImpactItemProps) {
  return (
    <View accessible style={styles.item}>
      {children}
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
