import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { useGridPage } from '../../../hooks/rows/useGridPage';
import { useGridQuery } from '../../../hooks/rows/useGridQuery';
import { usePermissions } from '../../../hooks/usePermissions';
import { AddButton, Button, ErrorState, Skeleton } from '../../ui';
import { CustomView } from './CustomView';
import { GridEmptyState } from './GridEmptyState';
import { GridPager } from './GridPager';
import { GridTable } from './GridTable';
import { GridToolbar } from './GridToolbar';
import { hasCustomView } from './hasCustomView';

interface DataGridProps {
  table: Table;
  onRowPress: (row: Row) => void;
  onAddRow: () => void;
}

export function DataGrid({ table, onRowPress, onAddRow }: DataGridProps) {
  const { t } = useTranslation();
  const { canEdit, isOffline } = usePermissions(table.databaseId);
  const query = useGridQuery(table.columns);
  const page = useGridPage(
    { databaseId: table.databaseId, tableId: table.id },
    query,
  );
  const [prefersCustomView, setPrefersCustomView] = useState(false);
  const isCustomView = hasCustomView(table) && prefersCustomView;
  const rows = page.data?.rows ?? [];
  const { pageIndex } = query.rowQuery;

  function renderRows(): ReactElement {
    return isCustomView ? (
      <CustomView table={table} rows={rows} />
    ) : (
      <GridTable
        table={table}
        rows={rows}
        page={page}
        sort={query.sort}
        onRowPress={onRowPress}
        onSort={isOffline ? undefined : query.toggleSort}
      />
    );
  }

  function renderStatus(): ReactElement {
    if (page.data) {
      return <GridEmptyState table={table} query={query} onAddRow={onAddRow} />;
    }
    if (page.error) {
      return (
        <ErrorState
          error={page.error}
          onRetry={page.refresh}
          isRetrying={page.isRefreshing}
        >
          {(query.isNarrowed || query.sort) && (
            <Button
              label={t('rows.grid.showAll')}
              variant="plain"
              onPress={query.resetQuery}
            />
          )}
        </ErrorState>
      );
    }
    return <Skeleton rowCount={5} />;
  }

  return (
    <View style={styles.fill}>
      <GridToolbar
        table={table}
        query={query}
        isCustomView={isCustomView}
        onToggleCustomView={
          hasCustomView(table)
            ? () => setPrefersCustomView(!isCustomView)
            : undefined
        }
      />
      <View
        style={[
          styles.fill,
          page.isLoading && rows.length > 0 && styles.outdated,
        ]}
      >
        {rows.length > 0 ? (
          renderRows()
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.status}
            refreshControl={
              <RefreshControl
                refreshing={page.isRefreshing}
                onRefresh={page.refresh}
              />
            }
          >
            {renderStatus()}
          </ScrollView>
        )}
      </View>
      {(rows.length > 0 || pageIndex > 0) && (
        <GridPager
          pageIndex={pageIndex}
          totalRowCount={page.totalRowCount}
          isLoading={page.isLoading || page.isRefreshing}
          onPageChange={query.setPageIndex}
        />
      )}
      {canEdit && (
        <AddButton
          label={t('rows.grid.add')}
          disabled={isOffline}
          onPress={onAddRow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { flexGrow: 1 },
  outdated: { opacity: 0.5 },
});
