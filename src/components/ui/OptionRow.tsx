import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const INDICATOR_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isMonospace?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  role = 'radio',
  isSelected,
  isMonospace,
  disabled,
  onPress,
}: OptionRowProps) {
  const { colors } = useTheme();
  const { checked, unchecked } = INDICATOR_ICONS[role];
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfaceMuted },
        disabled && styles.disabled,
      ]}
    >
      {icon && (
        <Icon name={icon} color={isSelected ? 'primary' : 'textMuted'} />
      )}
      <View style={styles.text}>
        <Text isMonospace={isMonospace} numberOfLines={2}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? checked : unchecked}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.4 },
});
