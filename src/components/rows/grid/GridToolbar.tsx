import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Table } from '../../../api/tablesApi';
import { useTheme } from '../../../context/ThemeContext';
import type { GridFilter, GridQuery } from '../../../hooks/rows/useGridQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { spacing } from '../../../theme/Theme';
import { abbreviateName } from '../../../utils/abbreviateName';
import { Chip, IconButton, SearchField } from '../../ui';
import { FilterSheet } from './FilterSheet';

/** Keeps a filter's remove icon visible on the smallest phone. */
const MAX_FILTER_WIDTH = 296;

interface GridToolbarProps {
  table: Table;
  query: GridQuery;
  isCustomView: boolean;
  /** Undefined when the table has no custom view. */
  onToggleCustomView: (() => void) | undefined;
}

export function GridToolbar({
  table,
  query,
  isCustomView,
  onToggleCustomView,
}: GridToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { filters, setFilters } = query;

  function describeFilter({
    column,
    operator,
    value,
    valueLabel,
  }: GridFilter): string {
    return [
      column.name,
      t(`rows.filter.operators.${operator}`),
      valueLabel
        ? abbreviateName(valueLabel)
        : formatCell(column.type, value, formatters),
    ]
      .join(' ')
      .trim();
  }

  return (
    <View
      style={[
        styles.toolbar,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.controls}>
        <SearchField
          label={t('rows.grid.search')}
          value={query.searchText}
          onChangeText={query.setSearchText}
          style={styles.search}
        />
        <IconButton
          icon="filter-variant"
          label={t('rows.grid.filter')}
          isSelected={filters.length > 0}
          onPress={() => setIsFilterSheetOpen(true)}
        />
        {onToggleCustomView && (
          <IconButton
            icon="view-dashboard-outline"
            label={t('rows.grid.customView')}
            isSelected={isCustomView}
            onPress={onToggleCustomView}
          />
        )}
      </View>
      {filters.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {filters.map((filter, index) => (
            <View key={index} style={styles.filter}>
              <Chip
                label={describeFilter(filter)}
                accessibilityLabel={t('rows.filter.remove', {
                  description: describeFilter(filter),
                })}
                trailingIcon="close"
                isSelected
                onPress={() =>
                  setFilters(
                    filters.filter(otherFilter => otherFilter !== filter),
                  )
                }
              />
            </View>
          ))}
        </ScrollView>
      )}
      <FilterSheet
        key={table.version}
        visible={isFilterSheetOpen}
        table={table}
        onApply={filter => setFilters([...filters, filter])}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: spacing.xs, borderBottomWidth: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  search: { flex: 1, marginRight: spacing.xs },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.md },
  filter: { maxWidth: MAX_FILTER_WIDTH },
});
