import { useMemo } from 'react';
import type { ColumnSchema } from '../../../../engine/protocol/schema';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import type { GridPage } from '../../../hooks/rows/useGridPage';
import type { GridSort } from '../../../hooks/rows/useGridQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Formatters } from '../../../i18n/createFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { spacing } from '../../../theme/Theme';
import { isNumericType } from '../../../utils/cells/cellDrafts';
import { getCell } from '../../../utils/cells/rowEdits';
import { DataTable, estimateColumnWidth, type DataTableColumn } from '../../ui';
import {
  FILE_TYPES,
  GridCell,
  THUMBNAIL_SIZE,
  type GridCellContent,
} from './GridCell';

/** Room for a sort arrow, a badge's padding or a bool's icon. */
const ORNAMENT_WIDTH = 18;

interface GridTableProps {
  table: Table;
  rows: Row[];
  page: GridPage;
  sort: GridSort | null;
  onRowPress: (row: Row) => void;
  onSort: ((columnId: string) => void) | undefined;
}

export function GridTable({
  table,
  rows,
  page,
  sort,
  onRowPress,
  onSort,
}: GridTableProps) {
  const { columns, databaseId } = table;
  const formatters = useFormatters();
  const gridRows = useMemo(
    () =>
      rows.map(row => ({
        row,
        cells: columns.map(column => getCellContent(row, column, formatters)),
      })),
    [rows, columns, formatters],
  );

  const gridColumns = columns.map((column, columnIndex): DataTableColumn => {
    const textWidth = estimateColumnWidth(
      column.name,
      gridRows.map(({ cells }) => cells[columnIndex].text),
    );
    const isNumeric =
      (isNumericType(column.type) || column.type === 'range') &&
      !column.reference;
    return {
      key: column.id,
      title: column.name,
      width:
        textWidth +
        ORNAMENT_WIDTH +
        (FILE_TYPES.includes(column.type) ? THUMBNAIL_SIZE : 0),
      align: isNumeric ? 'right' : 'left',
      sortDirection: sort?.columnId === column.id ? sort.direction : undefined,
    };
  });

  return (
    <DataTable
      columns={gridColumns}
      rows={gridRows}
      getRowKey={({ row }) => row.id}
      renderCell={({ cells }, columnIndex) => (
        <GridCell
          databaseId={databaseId}
          column={columns[columnIndex]}
          {...cells[columnIndex]}
        />
      )}
      onRowPress={({ row }) => onRowPress(row)}
      onHeaderPress={onSort && (columnIndex => onSort(columns[columnIndex].id))}
      onRefresh={page.refresh}
      isRefreshing={page.isRefreshing}
      scrollResetKey={page.dataKey}
      bottomPadding={spacing.xl}
    />
  );
}

function getCellContent(
  row: Row,
  column: ColumnSchema,
  formatters: Formatters,
): GridCellContent {
  const value = getCell(row.values, column);
  const thumbnailUrl = getCell(row.thumbnailUrls, column) ?? null;
  if (value === undefined) {
    return { value: null, text: '', thumbnailUrl };
  }
  const isFile = FILE_TYPES.includes(column.type) && typeof value === 'string';
  const text = isFile
    ? value.split('/').pop() || value
    : formatCell(column.type, value, formatters);
  return { value, text: getCell(row.labels, column) || text, thumbnailUrl };
}
