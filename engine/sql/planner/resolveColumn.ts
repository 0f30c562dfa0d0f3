import { findByName, isSameName } from '../names';
import type { Expression } from '../parser/expressionNodes';
import type { Identifier } from '../parser/statementNodes';
import { SqlError } from '../SqlError';
import type { BoundExpression } from './BoundExpression';
import {
  getScopeChain,
  type Scope,
  type ScopeColumn,
  type ScopeTable,
} from './Scope';

/** Returns the one column that `identifier` names, or undefined. Throws if there are several. */
export function findUniqueColumn(
  columns: ScopeColumn[],
  { name, offset }: Identifier,
): ScopeColumn | undefined {
  const matches = columns.filter(column => isSameName(column.name, name));
  if (matches.length > 1) {
    throw new SqlError(
      'invalid_statement',
      `Column "${name}" is ambiguous. Put its table's name or alias in front, as in table.${name}.`,
      offset,
    );
  }
  return matches[0];
}

export function findImplicitColumn(
  tables: ScopeTable[],
  identifier: Identifier,
): ScopeColumn | undefined {
  return findUniqueColumn(
    tables.flatMap(table => table.implicitColumns),
    identifier,
  );
}

/** Finds `tableName.column` in the innermost scope that has it. */
export function findQualifiedColumn(
  scope: Scope,
  tableName: string,
  identifier: Identifier,
): ScopeColumn | undefined {
  for (const { tables } of getScopeChain(scope)) {
    const namedTables = tables.filter(table =>
      isSameName(table.name, tableName),
    );
    const column =
      findUniqueColumn(
        namedTables.flatMap(table => table.columns),
        identifier,
      ) ?? findImplicitColumn(namedTables, identifier);
    if (column !== undefined) {
      return column;
    }
  }
  return undefined;
}

/** Returns the declared column that `node` consists of, if it is `column` or `table.column`. */
export function findReferencedColumn(
  node: Expression,
  scope: Scope,
): ScopeColumn | undefined {
  if (node.kind === 'member' && node.object.kind === 'name') {
    return findQualifiedColumn(scope, node.object.name, node);
  }
  return node.kind === 'name'
    ? findByName(scope.columns, node.name)
    : undefined;
}

/** Records that the statement names `column`, and returns the expression that reads it. */
export function referenceColumn(
  column: ScopeColumn,
  { planner }: Scope,
): BoundExpression {
  planner.namedColumns.addKey(column.origin);
  planner.referencedValues.push(column.expression);
  return column.expression;
}
