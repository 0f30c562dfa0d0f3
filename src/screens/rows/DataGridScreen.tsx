import type { Row } from '../../api/rowsApi';
import { getTablesResource } from '../../api/tablesApi';
import { DataGrid } from '../../components/rows/grid/DataGrid';
import { GridMenu } from '../../components/rows/grid/GridMenu';
import { ResourceView, ScreenHeader } from '../../components/ui';
import { useResourceItem } from '../../hooks/useResourceItem';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';

export function DataGridScreen({ navigation, route }: ScreenProps<'DataGrid'>) {
  const { databaseId, tableId } = route.params;
  const { hideToast } = useToast();
  const tableResource = useResourceItem(getTablesResource(databaseId), tableId);

  function openRowForm(row?: Row): void {
    // The previous save's Undo would cover the form and could change its row.
    hideToast();
    navigation.navigate('RowForm', {
      databaseId,
      tableId,
      rowId: row?.id,
      cachedRow: row,
    });
  }

  return (
    <ResourceView resource={tableResource}>
      {table => (
        <>
          <ScreenHeader title={table.name} isMonospace>
            <GridMenu table={table} />
          </ScreenHeader>
          <DataGrid
            table={table}
            onRowPress={openRowForm}
            onAddRow={openRowForm}
          />
        </>
      )}
    </ResourceView>
  );
}
