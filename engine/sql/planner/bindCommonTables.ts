import { isSameName } from '../names';
import type {
  CommonTable,
  Compound,
  QueryBody,
  TableReference,
} from '../parser/statementNodes';
import { createUnsupportedError, SqlError } from '../SqlError';
import { createCell, createTuple } from './BoundExpression';
import { validateUniqueNames } from './identifiers';
import type {
  QueryColumn,
  QueryNode,
  QueryPlan,
  Relation,
  SourceNode,
} from './planNodes';
import {
  combineRelations,
  planBody,
  planLimit,
  planQuery,
  trackOuterValues,
} from './planQuery';
import type { Scope } from './Scope';

/** Plans the tables of a WITH clause, and returns a scope in which they are visible. */
export function bindCommonTables(tables: CommonTable[], parent: Scope): Scope {
  validateUniqueNames(tables, 'WITH table');
  return tables.reduce(
    (scope, table) =>
      addCommonTable(scope, table.name, planCommonTable(table, scope)),
    parent,
  );
}

function addCommonTable(scope: Scope, name: string, query: QueryPlan): Scope {
  const otherTables = scope.commonTables.filter(
    table => !isSameName(table.name, name),
  );
  return { ...scope, commonTables: [{ name, query }, ...otherTables] };
}

function planCommonTable(table: CommonTable, scope: Scope): QueryPlan {
  const { query } = table;
  const { body } = query;
  if (!isRecursive(body, table.name)) {
    const plan = planQuery(query, scope);
    return { ...plan, columns: renameColumns(plan.columns, table) };
  }
  if (query.orderBy.length > 0) {
    throw createUnsupportedError(
      'ORDER BY inside a recursive WITH table',
      query.orderBy[0].expression.offset,
    );
  }
  return trackOuterValues(scope.planner, () => {
    const queryScope = bindCommonTables(query.commonTables, scope);
    return planLimit(query, queryScope, () =>
      planRecursion(table, body, queryScope),
    );
  });
}

function renameColumns(
  columns: QueryColumn[],
  { name, columnNames, offset }: CommonTable,
): QueryColumn[] {
  if (columnNames !== null && columnNames.length !== columns.length) {
    throw new SqlError(
      'invalid_statement',
      `"${name}" lists ${columnNames.length} column names, but its query returns ${columns.length}.`,
      offset,
    );
  }
  return columns.map((column, index) => ({
    ...column,
    name: columnNames?.[index].name ?? column.name,
  }));
}

function countReferences(
  reference: TableReference | null,
  tableName: string,
): number {
  if (reference?.kind === 'join') {
    return (
      countReferences(reference.left, tableName) +
      countReferences(reference.right, tableName)
    );
  }
  return Number(
    reference?.kind === 'table' && isSameName(reference.table.name, tableName),
  );
}

/** Returns whether `body` is a UNION whose last SELECT reads from `tableName`. */
function isRecursive(body: QueryBody, tableName: string): body is Compound {
  if (
    body.kind !== 'compound' ||
    !body.operator.startsWith('UNION') ||
    body.right.kind !== 'select'
  ) {
    return false;
  }
  const referenceCount = countReferences(body.right.from, tableName);
  if (referenceCount > 1) {
    throw createUnsupportedError(
      'Joining a recursive WITH table to itself',
      body.right.offset,
    );
  }
  return referenceCount === 1;
}

function hasAggregate(node: QueryNode | SourceNode): boolean {
  switch (node.kind) {
    case 'project':
      return hasAggregate(node.source);
    case 'distinct':
    case 'filter':
      return hasAggregate(node.input);
    default:
      return node.kind === 'aggregate';
  }
}

/** Returns the one-row table that the recursive SELECT reads: the row in `slot`. */
function createCurrentRowQuery(
  columns: QueryColumn[],
  slot: number,
): QueryPlan {
  const cells = columns.map(({ type }, index) => createCell(slot, index, type));
  return {
    root: { kind: 'values', rows: [createTuple(cells)] },
    columns,
    outerValues: cells,
  };
}

function planRecursion(
  table: CommonTable,
  body: Compound,
  scope: Scope,
): Relation {
  const initial = planBody(body.left, scope);
  const slot = scope.planner.allocateSlot();

  function planStep(columns: QueryColumn[]): Relation {
    const step = planBody(
      body.right,
      addCommonTable(scope, table.name, createCurrentRowQuery(columns, slot)),
    );
    if (hasAggregate(step.root)) {
      throw createUnsupportedError(
        'An aggregate in a recursive SELECT',
        body.right.offset,
      );
    }
    const combined = combineRelations(
      body,
      { root: initial.root, columns },
      step,
    );
    // The step reads its own output, so it is planned again if that has wider types.
    if (
      combined.columns.some(
        (column, index) => column.type !== columns[index].type,
      )
    ) {
      return planStep(combined.columns);
    }
    const isDistinct = body.operator === 'UNION';
    return {
      root: {
        kind: 'recursion',
        initial: initial.root,
        step: step.root,
        slot,
        isDistinct,
        columnCount: columns.length,
      },
      columns,
    };
  }

  return planStep(renameColumns(initial.columns, table));
}
