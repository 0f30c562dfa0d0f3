import { MAX_RESULT_COLUMNS } from '../limits';
import { isSameName } from '../names';
import type { Expression } from '../parser/expressionNodes';
import type { Identifier, Select } from '../parser/statementNodes';
import { SqlError } from '../SqlError';
import { bindExpression } from './bindExpression';
import { getByName } from './identifiers';
import { findReferencedColumn } from './resolveColumn';
import type { Scope, ScopeColumn } from './Scope';

export interface OutputColumn extends ScopeColumn {
  hasAlias: boolean;
}

export function validateColumnCount(columnCount: number, offset: number): void {
  if (columnCount > MAX_RESULT_COLUMNS) {
    throw new SqlError(
      'limit_exceeded',
      `The result exceeds the limit of ${MAX_RESULT_COLUMNS} columns.`,
      offset,
    );
  }
}

function expandWildcard(
  table: Identifier | null,
  offset: number,
  scope: Scope,
): OutputColumn[] {
  if (scope.tables.length === 0) {
    throw new SqlError(
      'invalid_statement',
      'SELECT * needs a FROM clause.',
      offset,
    );
  }
  const { columns } =
    table === null ? scope : getByName(scope.tables, table, 'table');
  columns.forEach(column =>
    scope.planner.wildcardColumns.addKey(column.origin),
  );
  return columns.map(column => ({ ...column, hasAlias: false }));
}

export function bindSelectList(
  { items, offset }: Select,
  scope: Scope,
): OutputColumn[] {
  const outputs: OutputColumn[] = [];
  for (const item of items) {
    if (item.kind === 'wildcard') {
      outputs.push(...expandWildcard(item.table, item.offset, scope));
    } else {
      const expression = bindExpression(item.expression, scope);
      const column = findReferencedColumn(item.expression, scope);
      outputs.push({
        name: item.alias ?? column?.name ?? item.text,
        expression,
        origin: column?.origin ?? null,
        hasAlias: item.alias !== null,
      });
    }
    validateColumnCount(outputs.length, offset);
  }
  return outputs;
}

/** Returns the index of the result column that `term` numbers, or -1 if `term` is not an integer. */
export function findOrdinalIndex(
  term: Expression,
  columnCount: number,
): number {
  if (
    term.kind !== 'literal' ||
    typeof term.value !== 'number' ||
    term.isDecimal
  ) {
    return -1;
  }
  if (term.value < 1 || term.value > columnCount) {
    throw new SqlError(
      'invalid_statement',
      `There is no result column ${term.value}. Use a number from 1 to ${columnCount}.`,
      term.offset,
    );
  }
  return term.value - 1;
}

/** Returns the index of the result column that an ORDER BY term gives by name or number, or -1. */
export function findOutputIndex(
  term: Expression,
  outputs: OutputColumn[],
): number {
  if (term.kind !== 'name') {
    return findOrdinalIndex(term, outputs.length);
  }
  const matches = outputs.filter(output => isSameName(output.name, term.name));
  const match =
    matches.length === 1 ? matches[0] : matches.find(output => output.hasAlias);
  return match === undefined ? -1 : outputs.indexOf(match);
}
