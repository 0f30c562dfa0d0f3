import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { spacing } from '../../theme/Theme';
import { Button, Text, type ButtonProps } from '../ui';

/** Offers generated code above an empty HTML editor. */
export function StarterBar({ actions }: { actions: ButtonProps[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardVisibility();

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <Text variant="caption" color="textMuted">
        {t('components.starter.message')}
      </Text>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="secondary"
            isCompact
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
