import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, sizes, spacing, type ColorToken } from '../../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'plain' | 'plainDanger';

interface ButtonColors {
  label: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { label: 'onPrimary', background: 'primary' },
  secondary: { label: 'text', background: 'surface', border: 'border' },
  danger: { label: 'onPrimary', background: 'danger' },
  plain: { label: 'primary' },
  plainDanger: { label: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  disabled = false,
  isLoading = false,
  isCompact = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const tokens = VARIANT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        tokens.background && { backgroundColor: colors[tokens.background] },
        tokens.border && [
          styles.bordered,
          { borderColor: colors[tokens.border] },
        ],
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[tokens.label]} />}
      {icon && !isLoading && (
        <Icon name={icon} color={tokens.label} size={20} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={tokens.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  bordered: { borderWidth: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
