import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  monospaceFontFamily,
  typography,
  type ColorToken,
  type TextVariant,
} from '../../theme/Theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  isMonospace?: boolean;
  /** Uses tabular figures. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isMonospace,
  isNumeric,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isMonospace && styles.monospace,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  monospace: { fontFamily: monospaceFontFamily },
  numeric: { fontVariant: ['tabular-nums'] },
});
