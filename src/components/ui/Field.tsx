import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { spacing } from '../../theme/Theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** A short note at the end of the label's line, such as "Optional". It wraps below a long label. */
  annotation?: string;
  hint?: string;
  error?: string;
  isLabelMonospace?: boolean;
}

/** The label, hint and error message around any input. */
export function Field({
  label,
  annotation,
  hint,
  error,
  isLabelMonospace,
  children,
}: FieldProps & { children: ReactNode }) {
  useVoiceOverAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text
          variant="label"
          isMonospace={isLabelMonospace}
          style={styles.label}
        >
          {label}
        </Text>
        {annotation ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.annotation}
          >
            {annotation}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="caption"
          color="danger"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  annotation: { flexShrink: 1 },
});
