import { findByName } from '../names';
import type {
  Identifier,
  JoinReference,
  TableReference,
} from '../parser/statementNodes';
import { createUnknownNameError, createUnsupportedError } from '../SqlError';
import {
  bindDerivedTable,
  bindStoredTable,
  type BoundTable,
} from './bindTable';
import { createComparison } from './comparisonOperands';
import { bindConditions, createCondition } from './conditions';
import { createLeftJoin, type InnerJoin } from './planJoins';
import { getByName } from './identifiers';
import { planQuery } from './planQuery';
import { findUniqueColumn, referenceColumn } from './resolveColumn';
import {
  createChildScope,
  type Scope,
  type ScopeColumn,
  type ScopeTable,
} from './Scope';

export interface BoundFrom {
  tables: ScopeTable[];
  columns: ScopeColumn[];
  join: InnerJoin;
}

/** Resolves the tables and join conditions of a FROM clause. `scope` is that of the enclosing query. */
export function bindFrom(
  reference: TableReference | null,
  scope: Scope,
): BoundFrom {
  if (reference === null) {
    return { tables: [], columns: [], join: { inputs: [], conditions: [] } };
  }
  if (reference.kind === 'join') {
    return bindJoin(reference, scope);
  }
  const table =
    reference.kind === 'table'
      ? bindNamedTable(
          reference.table,
          reference.alias ?? reference.table.name,
          scope,
        )
      : bindDerivedTable(
          planQuery(reference.query, scope),
          reference.alias ?? '',
          scope,
        );
  return {
    tables: [table],
    columns: table.columns,
    join: { inputs: [table.input], conditions: [] },
  };
}

function bindNamedTable(
  identifier: Identifier,
  alias: string,
  scope: Scope,
): BoundTable {
  const { commonTables, planner } = scope;
  const { name, offset } = identifier;
  const tables = [...planner.catalog.tables, ...commonTables];
  if (
    !findByName(tables, name) &&
    findByName(scope.columns, name)?.expression.type === 'set'
  ) {
    throw createUnsupportedError(
      'A set in place of a table',
      offset,
      `Use ${name}.includes(value).`,
    );
  }
  const table =
    findByName(commonTables, name) ?? getByName(tables, identifier, 'table');
  return 'query' in table
    ? bindDerivedTable(table.query, alias, scope)
    : bindStoredTable(table, alias, scope);
}

function getJoinColumn(
  { columns }: BoundFrom,
  identifier: Identifier,
): ScopeColumn {
  const column = findUniqueColumn(columns, identifier);
  if (column === undefined) {
    throw createUnknownNameError(
      'column',
      identifier,
      columns.map(({ name }) => name),
    );
  }
  return column;
}

/** Maps each left column of a USING or NATURAL join to its right column. */
function pairJoinColumns(
  reference: JoinReference,
  left: BoundFrom,
  right: BoundFrom,
): Map<ScopeColumn, ScopeColumn> {
  const identifiers = reference.isNatural
    ? left.columns
        .filter(({ name }) => findByName(right.columns, name) !== undefined)
        .map(({ name }) => ({ name, offset: reference.offset }))
    : reference.usingColumns;
  return new Map(
    identifiers.map(identifier => [
      getJoinColumn(left, identifier),
      getJoinColumn(right, identifier),
    ]),
  );
}

function bindJoin(reference: JoinReference, scope: Scope): BoundFrom {
  const left = bindFrom(reference.left, scope);
  const right = bindFrom(reference.right, scope);
  const columnPairs = pairJoinColumns(reference, left, right);
  const pairedRightColumns = [...columnPairs.values()];
  const tables = [...left.tables, ...right.tables];
  // A paired column appears once, with the value from the side that the join preserves.
  const columns = [
    ...left.columns.map(column =>
      reference.type === 'right' ? (columnPairs.get(column) ?? column) : column,
    ),
    ...right.columns.filter(column => !pairedRightColumns.includes(column)),
  ];

  const conditions = bindConditions(
    reference.condition,
    createChildScope(scope, { tables, columns }),
  );
  for (const [leftColumn, rightColumn] of columnPairs) {
    conditions.push(
      createCondition(
        createComparison(
          '===',
          referenceColumn(leftColumn, scope),
          referenceColumn(rightColumn, scope),
        ),
      ),
    );
  }

  if (reference.type === 'inner') {
    const join = {
      inputs: [...left.join.inputs, ...right.join.inputs],
      conditions: [
        ...left.join.conditions,
        ...right.join.conditions,
        ...conditions,
      ],
    };
    return { tables, columns, join };
  }
  const [preserved, optional] =
    reference.type === 'left' ? [left, right] : [right, left];
  const input = createLeftJoin(preserved.join, optional.join, conditions);
  return { tables, columns, join: { inputs: [input], conditions: [] } };
}
