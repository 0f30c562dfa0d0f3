import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/Theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface DataTableColumn {
  key: string;
  title: string;
  /** The minimum width at the default font scale. Columns grow to fill the screen. */
  width: number;
  align?: 'left' | 'right';
  sortDirection?: 'ascending' | 'descending';
}

/** Returns the layout that the header cell and the body cells of `column` share. */
export function getCellStyle(
  column: DataTableColumn,
  fontScale: number,
): ViewStyle {
  return {
    width: column.width * fontScale,
    flexGrow: column.width,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: column.align === 'right' ? 'flex-end' : 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
  };
}

interface DataTableHeaderProps {
  columns: DataTableColumn[];
  fontScale: number;
  onPress?: (columnIndex: number) => void;
}

export function DataTableHeader({
  columns,
  fontScale,
  onPress,
}: DataTableHeaderProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
      ]}
    >
      {columns.map((column, columnIndex) => (
        <Pressable
          key={column.key}
          role="columnheader"
          aria-label={column.title}
          aria-valuetext={
            column.sortDirection && t(`common.${column.sortDirection}`)
          }
          onPress={onPress && (() => onPress(columnIndex))}
          style={({ pressed }) => [
            getCellStyle(column, fontScale),
            pressed && onPress && { backgroundColor: colors.border },
          ]}
        >
          <Text
            variant="caption"
            color={column.sortDirection ? 'primary' : 'textMuted'}
            isMonospace
            numberOfLines={1}
            style={styles.title}
          >
            {column.title}
          </Text>
          {column.sortDirection && (
            <Icon
              name={
                column.sortDirection === 'ascending' ? 'arrow-up' : 'arrow-down'
              }
              color="primary"
              size={14}
            />
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    borderBottomWidth: 1,
  },
  title: { flexShrink: 1, fontWeight: '600' },
});
