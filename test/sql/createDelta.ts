import { randomUUID } from 'node:crypto';
import type {
  SnapshotRow,
  TableSchema,
  TableSnapshot,
} from '../../engine/protocol/schema';
import type { RowChange } from '../../engine/protocol/statements';
import {
  FIRST_CELL_INDEX,
  type LoadedTable,
} from '../../engine/sql/TableStore';

/** Returns the delta that a server would send after committing the `changes` of one statement. */
export function createDelta(
  { columns }: TableSchema,
  table: LoadedTable,
  changes: RowChange[],
): Pick<TableSnapshot, 'rows' | 'deletedRowIds'> {
  const storedColumns = columns.map(column =>
    table.cellsByColumnId.get(column.id)!,
  );
  const writtenNames =
    changes[0].operation === 'delete' ? [] : Object.keys(changes[0].values);
  const writtenIndexes = writtenNames.map(
    name =>
      FIRST_CELL_INDEX + columns.findIndex(column => column.name === name),
  );
  const defaultRow: SnapshotRow = [
    '',
    1,
    ...columns.map(column => column.defaultValue ?? null),
  ];
  const rows: SnapshotRow[] = [];
  const deletedRowIds: string[] = [];
  let rowIndex = 0;

  for (const change of changes) {
    if (change.operation === 'delete') {
      deletedRowIds.push(change.rowId);
      continue;
    }
    const row: SnapshotRow = [...defaultRow];
    if (change.operation === 'insert') {
      row[0] = randomUUID();
    } else {
      // A statement returns its changes in table order.
      rowIndex = table.rowIds.indexOf(change.rowId, rowIndex);
      row[0] = change.rowId;
      row[1] = change.expectedRevision + 1;
      for (let index = 0; index < storedColumns.length; index++) {
        row[FIRST_CELL_INDEX + index] = storedColumns[index][rowIndex];
      }
    }
    for (let index = 0; index < writtenNames.length; index++) {
      row[writtenIndexes[index]] = change.values[writtenNames[index]];
    }
    rows.push(row);
  }
  return { rows, deletedRowIds };
}
