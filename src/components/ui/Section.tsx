import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/Theme';
import { Card } from './Card';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footer?: string;
  isPadded?: boolean;
  children: ReactNode;
}

/** A card with a heading above it and a note below it. */
export function Section({ title, footer, isPadded, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
      ) : null}
      <Card isPadded={isPadded}>{children}</Card>
      {footer ? (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
