import type { TableSchema, TableSnapshot } from '../../engine/protocol/schema';
import { getRowPageResource, type RowPage } from '../api/rowsApi';
import type { ResourceCache } from './ResourceCache';

/** Returns the grid's unfiltered pages of `table`, from the first up to one that is missing or has another revision. */
export async function readCachedPages(
  resources: ResourceCache,
  databaseId: string,
  table: TableSchema,
): Promise<RowPage[]> {
  const pages: RowPage[] = [];
  while (true) {
    const page = await resources.readCachedData(
      getRowPageResource(
        { databaseId, tableId: table.id },
        { pageIndex: pages.length },
      ),
    );
    if (
      page?.tableVersion !== table.version ||
      pages.some(({ dataRevision }) => dataRevision !== page.dataRevision)
    ) {
      return pages;
    }
    pages.push(page);
  }
}

/** Returns undefined unless `pages` hold every row of `table`. */
export function buildSnapshotFromPages(
  table: TableSchema,
  pages: RowPage[],
): TableSnapshot | undefined {
  const firstPage = pages.at(0);
  const rows = pages.flatMap(page => page.rows);
  if (rows.length !== firstPage?.totalRowCount) {
    return undefined;
  }
  return {
    tableId: table.id,
    version: table.version,
    dataRevision: firstPage.dataRevision,
    columnIds: table.columns.map(column => column.id),
    isDelta: false,
    rows: rows.map(row => [
      row.id,
      row.revision,
      ...table.columns.map(column => row.values[column.name]),
    ]),
    deletedRowIds: [],
  };
}
