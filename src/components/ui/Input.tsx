import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  monospaceFontFamily,
  radius,
  sizes,
  spacing,
  typography,
} from '../../theme/Theme';
import { getControlColors } from './getControlColors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For identifiers and code: also turns off capitalization and autocorrection. */
  isMonospace?: boolean;
  isInvalid?: boolean;
  disabled?: boolean;
}

const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

export function Input({
  isMonospace,
  isInvalid,
  disabled,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const controlColors = getControlColors(colors, {
    isInvalid,
    isFocused,
    disabled,
  });

  return (
    <TextInput
      {...(isMonospace && VERBATIM_INPUT_PROPS)}
      editable={!disabled}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...props}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        controlColors,
        { color: colors.text, outlineColor: controlColors.borderColor },
        isFocused && styles.focused,
        isMonospace && styles.monospace,
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: typography.body.fontSize,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  monospace: { fontFamily: monospaceFontFamily },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
