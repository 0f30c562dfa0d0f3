import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ROWS_PER_PAGE } from '../../../config';
import { useTheme } from '../../../context/ThemeContext';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { sizes, spacing } from '../../../theme/Theme';
import { IconButton, Text } from '../../ui';

interface GridPagerProps {
  pageIndex: number;
  totalRowCount: number;
  isLoading: boolean;
  onPageChange: (pageIndex: number) => void;
}

/** The bar below the grid. The "+" button overlaps its trailing end. */
export function GridPager({
  pageIndex,
  totalRowCount,
  isLoading,
  onPageChange,
}: GridPagerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isPaged = totalRowCount > ROWS_PER_PAGE || pageIndex > 0;
  const first = pageIndex * ROWS_PER_PAGE + 1;
  const last = Math.min((pageIndex + 1) * ROWS_PER_PAGE, totalRowCount);

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <View style={[styles.controls, !isPaged && styles.unpagedControls]}>
        {isPaged && (
          <IconButton
            icon="chevron-left"
            label={t('rows.grid.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
        )}
        <Text
          variant="cell"
          color="textMuted"
          isNumeric
          accessibilityLiveRegion="polite"
          style={styles.range}
        >
          {isPaged
            ? t('rows.grid.range', { first, last, total: totalRowCount })
            : t('common.rowCount', { count: totalRowCount })}
        </Text>
        {isPaged && (
          <IconButton
            icon="chevron-right"
            label={t('rows.grid.nextPage')}
            disabled={last >= totalRowCount}
            onPress={() => onPageChange(pageIndex + 1)}
          />
        )}
        {isLoading && (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.primary}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    paddingLeft: spacing.xs,
    paddingRight: sizes.addButton + spacing.xl,
  },
  controls: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  unpagedControls: { gap: spacing.sm, paddingLeft: spacing.sm },
  range: { flexShrink: 1 },
});
