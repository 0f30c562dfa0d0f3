import type { ColumnType, TableSchema } from '../../protocol/schema';
import { findByName } from '../names';
import { toMajorUnits } from '../values/decimals';
import {
  type BoundExpression,
  createCall,
  createCell,
} from './BoundExpression';
import type { TableInput } from './planJoins';
import type { QueryPlan } from './planNodes';
import type { Scope, ScopeTable } from './Scope';

/** One table reference: its names for the scope, and its rows for the join planner. */
export interface BoundTable extends ScopeTable {
  input: TableInput;
}

export function bindStoredTable(
  table: TableSchema,
  name: string,
  { planner }: Scope,
): BoundTable {
  const slot = planner.allocateSlot();
  planner.readTableIds.add(table.id);
  const readColumn = (
    columnId: string | null,
    type: ColumnType,
  ): BoundExpression => ({
    kind: 'column',
    slot,
    table,
    columnId,
    type,
    args: [],
  });
  const columns = table.columns.map(column => {
    const cell = readColumn(column.id, column.type);
    const value =
      column.type === 'currency'
        ? createCall(toMajorUnits, [cell], 'currency')
        : cell;
    return {
      name: column.name,
      expression: { ...value, hasAffinity: true },
      origin: { tableId: table.id, columnId: column.id },
    };
  });
  const rowId = {
    name: 'id',
    expression: readColumn(null, 'varchar'),
    origin: null,
  };
  return {
    name,
    slot,
    columns,
    implicitColumns: findByName(columns, 'id') === undefined ? [rowId] : [],
    input: {
      kind: 'table',
      source: { kind: 'scan', table, slot },
      slots: [slot],
      isCorrelated: false,
    },
  };
}

/** Binds the result of a subquery or a WITH table. */
export function bindDerivedTable(
  query: QueryPlan,
  name: string,
  { planner }: Scope,
): BoundTable {
  const slot = planner.allocateSlot();
  planner.referencedValues.push(...query.outerValues);
  const columns = query.columns.map(
    ({ name: columnName, type, isCurrencyOrText, origin }, index) => ({
      name: columnName,
      expression: {
        ...createCell(slot, index, type),
        hasAffinity: origin !== null,
        isCurrencyOrText,
      },
      origin,
    }),
  );
  return {
    name,
    slot,
    columns,
    implicitColumns: [],
    input: {
      kind: 'table',
      source: { kind: 'derivedTable', query, slot },
      slots: [slot],
      isCorrelated: query.outerValues.length > 0,
    },
  };
}
