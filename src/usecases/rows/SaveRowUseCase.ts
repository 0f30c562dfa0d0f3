import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/ApiError';
import { sendBatch, type Row, type WriteResult } from '../../api/rowsApi';
import type { Table } from '../../api/tablesApi';

export interface RowWrite {
  operation: 'insert' | 'update' | 'delete';
  rowId: string;
  values?: Row['values'];
}

/** Writes one row. Repeating an insert whose response was lost updates the inserted row instead of adding another. */
export async function saveRow(
  api: ApiClient,
  table: Table,
  write: RowWrite,
): Promise<WriteResult> {
  try {
    return await sendBatch(api, table.databaseId, {
      changes: [{ ...write, tableId: table.id, tableVersion: table.version }],
    });
  } catch (error) {
    if (write.operation === 'insert' && hasErrorCode(error, 'row_exists')) {
      return saveRow(api, table, { ...write, operation: 'update' });
    }
    throw error;
  }
}
