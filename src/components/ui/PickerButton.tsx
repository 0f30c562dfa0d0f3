import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, sizes, spacing } from '../../theme/Theme';
import { getControlColors } from './getControlColors';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PickerButtonProps {
  /** The accessible name. */
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
  /** Adds a button that clears the value while there is one. */
  onClear?: () => void;
  isMonospace?: boolean;
  isInvalid?: boolean;
  disabled?: boolean;
}

/** A control with the outline of a text input that opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  leading,
  onPress,
  onClear,
  isMonospace,
  isInvalid,
  disabled,
}: PickerButtonProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasValue = valueText !== undefined;
  const isClearable = onClear && hasValue && !disabled;

  return (
    <View
      style={[styles.frame, getControlColors(colors, { isInvalid, disabled })]}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        disabled={disabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          pressed && { backgroundColor: colors.surfaceMuted },
        ]}
      >
        {leading}
        <Text
          numberOfLines={1}
          color={hasValue ? 'text' : 'textMuted'}
          isMonospace={isMonospace && hasValue}
          style={styles.value}
        >
          {valueText ?? placeholder ?? (disabled ? '' : t('common.choose'))}
        </Text>
        {!isClearable && !disabled && <Icon name={icon} />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
