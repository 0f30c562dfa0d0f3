import { useState } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { getRowResource, type Row } from '../../api/rowsApi';
import { getTablesResource, type Table } from '../../api/tablesApi';
import { RowForm } from '../../components/rows/form/RowForm';
import { ResourceView } from '../../components/ui';
import { useResource } from '../../hooks/useResource';
import { useResourceItem } from '../../hooks/useResourceItem';
import type { ScreenProps } from '../../navigation/types';

export function RowFormScreen({ route }: ScreenProps<'RowForm'>) {
  const { databaseId, tableId, rowId, cachedRow, initialValues } = route.params;
  const tableResource = useResourceItem(getTablesResource(databaseId), tableId);

  return (
    <ResourceView resource={tableResource}>
      {table =>
        rowId ? (
          <ExistingRowForm table={table} rowId={rowId} cachedRow={cachedRow} />
        ) : (
          <RowForm table={table} initialValues={initialValues} />
        )
      }
    </ResourceView>
  );
}

interface ExistingRowFormProps {
  table: Table;
  rowId: string;
  cachedRow: Row | undefined;
}

/** Follows the row on the server, and keeps its last values when someone else deletes it. */
function ExistingRowForm({ table, rowId, cachedRow }: ExistingRowFormProps) {
  const scope = { databaseId: table.databaseId, tableId: table.id };
  const rowResource = useResource(getRowResource(scope, rowId));
  const [row, setRow] = useState(cachedRow);

  if (rowResource.data && rowResource.data !== row) {
    setRow(rowResource.data);
  }

  return (
    <ResourceView resource={{ ...rowResource, data: row }}>
      {knownRow => (
        <RowForm
          table={table}
          row={knownRow}
          isRowFetched={knownRow !== cachedRow}
          isRowDeleted={hasErrorCode(rowResource.error, 'row_not_found')}
        />
      )}
    </ResourceView>
  );
}
