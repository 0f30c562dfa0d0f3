import type { ColumnSchema, TableSchema } from '../../protocol/schema';
import type { Expression } from '../parser/expressionNodes';
import type {
  DeleteStatement,
  Identifier,
  InsertStatement,
  Query,
  RowSelection,
  UpdateStatement,
} from '../parser/statementNodes';
import { SqlError } from '../SqlError';
import type { ValueType } from '../values/types';
import { bindCommonTables } from './bindCommonTables';
import { bindExpression } from './bindExpression';
import { bindStoredTable } from './bindTable';
import { createTuple } from './BoundExpression';
import { coerceToColumn } from './coercions';
import { addFilter, bindConditions } from './conditions';
import { getByName, validateUniqueNames } from './identifiers';
import type {
  QueryColumn,
  QueryPlan,
  StatementNode,
  TargetRows,
} from './planNodes';
import { planQuery, planValues } from './planQuery';
import { createChildScope, type Scope } from './Scope';

function getTargetColumn(
  table: TableSchema,
  identifier: Identifier,
  { planner }: Scope,
): ColumnSchema {
  const column = getByName(table.columns, identifier, 'column');
  planner.namedColumns.addKey({ tableId: table.id, columnId: column.id });
  return column;
}

function getWrittenType({
  type,
  isCurrencyOrText,
}: Pick<QueryColumn, 'type' | 'isCurrencyOrText'>): ValueType {
  return isCurrencyOrText ? 'currency' : type;
}

function getInsertedColumns(
  table: TableSchema,
  identifiers: Identifier[] | null,
  scope: Scope,
): ColumnSchema[] {
  if (identifiers === null) {
    table.columns.forEach(column =>
      scope.planner.wildcardColumns.addKey({
        tableId: table.id,
        columnId: column.id,
      }),
    );
    return table.columns;
  }
  validateUniqueNames(identifiers, 'column');
  return identifiers.map(identifier =>
    getTargetColumn(table, identifier, scope),
  );
}

/** Converts each value of a multi-row VALUES by its own type, as if its row were inserted alone. */
function planInsertSource(
  source: Query,
  columns: ColumnSchema[],
  scope: Scope,
): QueryPlan {
  const { body } = source;
  const hasClauses =
    source.commonTables.length > 0 ||
    source.orderBy.length > 0 ||
    source.rowLimit !== null ||
    source.rowOffset !== null;
  if (
    body.kind !== 'values' ||
    hasClauses ||
    body.rows[0].length !== columns.length
  ) {
    return planQuery(source, scope);
  }
  const relation = planValues(body, scope, (value, index) =>
    coerceToColumn(value, columns[index].type),
  );
  return { ...relation, outerValues: [] };
}

export function planInsert(
  statement: InsertStatement,
  scope: Scope,
): StatementNode {
  const table = scope.planner.getTable(statement.table);
  const columns = getInsertedColumns(table, statement.columns, scope);
  const query = planInsertSource(
    statement.source,
    columns,
    bindCommonTables(statement.commonTables, scope),
  );
  if (query.columns.length !== columns.length) {
    throw new SqlError(
      'invalid_statement',
      `The number of values (${query.columns.length}) differs from the number of columns (${columns.length}).`,
      statement.source.body.offset,
    );
  }
  const writes = columns.map((column, index) => ({
    column,
    valueType: getWrittenType(query.columns[index]),
  }));
  return { kind: 'insert', table, writes, query };
}

function planTargetRows(
  selection: RowSelection,
  parent: Scope,
): { target: TargetRows; scope: Scope } {
  const table = parent.planner.getTable(selection.table);
  const withScope = bindCommonTables(selection.commonTables, parent);
  const boundTable = bindStoredTable(
    table,
    selection.alias ?? table.name,
    withScope,
  );
  const scope = createChildScope(withScope, {
    tables: [boundTable],
    columns: boundTable.columns,
  });
  const source = addFilter(
    boundTable.input.source,
    bindConditions(selection.where, scope),
  );
  return {
    target: {
      table,
      source,
      slot: boundTable.slot,
      newValues: createTuple([]),
    },
    scope,
  };
}

/** SQLite reads `SET a = 1 AND b = 2` as one assignment, and stores the result of the condition in `a`. */
function rejectJoinedAssignments(
  value: Expression,
  column: ColumnSchema,
): void {
  if (value.kind !== 'logical' || value.operator !== 'AND') {
    return;
  }
  const [first, second] = value.operands;
  const canBeCondition =
    ['comparison', 'between', 'like', 'inList'].includes(first.kind) ||
    ((column.type === 'bool' || column.type === 'int') &&
      !['literal', 'parameter', 'arithmetic'].includes(first.kind));
  const isAssignment =
    second.kind === 'comparison' &&
    second.operator === '=' &&
    second.left.kind === 'name';
  if (isAssignment && !canBeCondition) {
    throw new SqlError(
      'invalid_statement',
      'Separate the assignments of SET with commas, not AND.',
      second.offset,
    );
  }
}

export function planUpdate(
  statement: UpdateStatement,
  parent: Scope,
): StatementNode {
  const { target, scope } = planTargetRows(statement, parent);
  const columns = statement.assignments.map(({ column }) =>
    getTargetColumn(target.table, column, scope),
  );
  const values = statement.assignments.map(({ value }, index) => {
    rejectJoinedAssignments(value, columns[index]);
    return bindExpression(value, scope);
  });
  const writes = columns.map((column, index) => ({
    column,
    valueType: getWrittenType(values[index]),
  }));
  return { kind: 'update', ...target, writes, newValues: createTuple(values) };
}

export function planDelete(
  statement: DeleteStatement,
  scope: Scope,
): StatementNode {
  return { kind: 'delete', ...planTargetRows(statement, scope).target };
}
