import { useState } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { getRowResource } from '../../api/rowsApi';
import { getTablesResource, type Table } from '../../api/tablesApi';
import { RowForm } from '../../components/rows/form/RowForm';
import { ResourceView } from '../../components/ui';
import { useResource } from '../../hooks/useResource';
import { useResourceItem } from '../../hooks/useResourceItem';
import type { ScreenProps } from '../../navigation/types';

export function RowFormScreen({ route }: ScreenProps<'RowForm'>) {
  const { databaseId, tableId, rowId, initialValues } = route.params;
  const tableResource = useResourceItem(getTablesResource(databaseId), tableId);

  return (
    <ResourceView resource={tableResource}>
      {table =>
        rowId ? (
          <ExistingRowForm table={table} rowId={rowId} />
        ) : (
          <RowForm table={table} initialValues={initialValues} />
        )
      }
    </ResourceView>
  );
}

/** Keeps the form, and what was typed into it, when someone else deletes the row. */
function ExistingRowForm({ table, rowId }: { table: Table; rowId: string }) {
  const rowResource = useResource(
    getRowResource({ databaseId: table.databaseId, tableId: table.id }, rowId),
  );
  const [lastKnownRow, setLastKnownRow] = useState(rowResource.data);

  if (rowResource.data && rowResource.data !== lastKnownRow) {
    setLastKnownRow(rowResource.data);
  }

  return (
    <ResourceView resource={{ ...rowResource, data: lastKnownRow }}>
      {row => (
        <RowForm
          table={table}
          row={row}
          isRowDeleted={hasErrorCode(rowResource.error, 'row_not_found')}
        />
      )}
    </ResourceView>
  );
}
