import {
  getTablesResource,
  type Column,
  type Table,
} from '../../../api/tablesApi';
import { useResource } from '../../../hooks/useResource';

/** A unique column, which other columns can reference. */
export interface ReferenceTarget {
  /** Has the form `table.column`, and is unique in the database. */
  name: string;
  table: Table;
  column: Column;
}

export function useReferenceTargets(databaseId: string): ReferenceTarget[] {
  const { data: tables = [] } = useResource(getTablesResource(databaseId));
  return tables.flatMap(table =>
    table.columns
      .filter(column => column.unique)
      .map(column => ({ name: `${table.name}.${column.name}`, table, column })),
  );
}

export function findReferenceTarget(
  targets: ReferenceTarget[],
  reference: Column['reference'],
): ReferenceTarget | undefined {
  return targets.find(
    ({ table, column }) =>
      table.id === reference?.tableId && column.id === reference.columnId,
  );
}
