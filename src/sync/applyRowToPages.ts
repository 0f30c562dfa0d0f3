import {
  getRowPagesKey,
  type Row,
  type RowPage,
  type TableScope,
} from '../api/rowsApi';
import type { ResourceCache } from './ResourceCache';

/** Shows this device's edit of a row in the loaded pages ahead of their refetch. Without `storedRow` the row is removed. */
export function applyRowToPages(
  resources: ResourceCache,
  scope: TableScope,
  rowId: string,
  storedRow: Row | undefined,
): void {
  resources.updateMatchingData<RowPage>(getRowPagesKey(scope), page => ({
    ...page,
    rows: page.rows.flatMap(row =>
      row.id === rowId ? (storedRow ?? []) : row,
    ),
  }));
}
