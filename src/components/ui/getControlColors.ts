import type { ThemeColors } from '../../theme/Theme';

interface ControlState {
  isInvalid?: boolean;
  isFocused?: boolean;
  disabled?: boolean;
}

/** Returns the fill and outline that text inputs, pickers and other form controls share. */
export function getControlColors(
  colors: ThemeColors,
  { isInvalid, isFocused, disabled }: ControlState,
): { backgroundColor: string; borderColor: string } {
  if (disabled) {
    return { backgroundColor: colors.surfaceMuted, borderColor: colors.border };
  }
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  return {
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.danger : validBorderColor,
  };
}
