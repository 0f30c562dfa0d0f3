import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { radius, sizes, spacing } from '../../../theme/Theme';
import { getControlColors, IconButton } from '../../ui';
import type { CellControlProps } from './CellControlProps';

/** The outline around a control that has no empty state of its own, with a button that sets an optional value to NULL. */
export function ControlFrame({
  column,
  label,
  value,
  onChange,
  isInvalid,
  disabled,
  children,
}: CellControlProps & { children: ReactNode }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      style={[styles.frame, getControlColors(colors, { isInvalid, disabled })]}
    >
      <View style={styles.content}>{children}</View>
      {!column.required && !disabled && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clearField', { label })}
          disabled={value === null}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
