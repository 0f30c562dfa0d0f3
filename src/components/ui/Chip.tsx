import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isMonospace?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  trailingIcon,
  isSelected = false,
  isMonospace,
  disabled,
}: ChipProps) {
  const { colors } = useTheme();
  const isCheckable = role !== 'button';
  const color = isSelected ? 'primary' : 'text';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        (pressed || (disabled && !isSelected)) && styles.dimmed,
      ]}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? {
                backgroundColor: colors.primarySoft,
                borderColor: colors.primary,
              }
            : {
                backgroundColor: colors.surface,
                borderColor: colors.borderStrong,
              },
        ]}
      >
        {isCheckable && isSelected && (
          <Icon name="check" color={color} size={16} />
        )}
        <Text
          variant="cell"
          color={color}
          numberOfLines={3}
          isMonospace={isMonospace}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </Pressable>
  );
}

interface ChipGroupProps {
  /** The accessible name. */
  label?: string;
  children: ReactNode;
}

export function ChipGroup({ label, children }: ChipGroupProps) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: CHIP_HEIGHT / 2,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.55 },
});
