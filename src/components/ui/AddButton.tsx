import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { floatingShadow, radius, sizes, spacing } from '../../theme/Theme';
import { Icon } from './Icon';

/** The bottom padding that keeps a list's last row clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + 2 * spacing.lg;

export interface AddButtonProps {
  /** The accessible name, such as "Add table". */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function AddButton({ label, onPress, disabled }: AddButtonProps) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        {
          bottom: spacing.lg + bottomInset,
          backgroundColor: disabled ? colors.border : colors.primary,
        },
        !disabled && styles.enabled,
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name="plus"
        size={28}
        color={disabled ? 'borderStrong' : 'onPrimary'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  enabled: { boxShadow: floatingShadow },
  pressed: { transform: [{ scale: 0.94 }] },
});
