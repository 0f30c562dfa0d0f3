import {
  getGlobal,
  isStandardGlobal,
  STANDARD_GLOBAL_NAMES,
} from '../javascript/globals';
import { findByName } from '../names';
import type { Expression, ExpressionOf } from '../parser/expressionNodes';
import type { Identifier } from '../parser/statementNodes';
import { createUnknownNameError, SqlError } from '../SqlError';
import { bindCustomFunctionValue } from './bindCustomFunction';
import { bindExpression } from './bindExpression';
import { bindPropertyAccess } from './bindJavaScript';
import { type BoundExpression, createConstant } from './BoundExpression';
import { bindGlobal } from './javascriptValues';
import {
  findImplicitColumn,
  findReferencedColumn,
  findUniqueColumn,
  referenceColumn,
} from './resolveColumn';
import { getScopeChain, type Scope } from './Scope';

/** Binds an unqualified column or an alias from the innermost scope that has it. */
export function bindColumnOrAlias(
  identifier: Identifier,
  scope: Scope,
): BoundExpression | undefined {
  for (const current of getScopeChain(scope)) {
    const declaredColumn = findUniqueColumn(current.columns, identifier);
    const alias = findByName(current.aliases, identifier.name);
    if (declaredColumn === undefined && alias !== undefined) {
      return bindExpression(alias.expression, { ...current, aliases: [] });
    }
    const column =
      declaredColumn ?? findImplicitColumn(current.tables, identifier);
    if (column !== undefined) {
      return referenceColumn(column, scope);
    }
  }
  return undefined;
}

/** Binds what a name that is not a column means to JavaScript: a string, a function or a global. */
function bindJavaScriptName(
  node: ExpressionOf<'name'>,
  scope: Scope,
): BoundExpression | undefined {
  if (node.isDoubleQuoted) {
    return createConstant(node.name, 'text');
  }
  const definition = findByName(scope.planner.catalog.functions, node.name);
  if (definition !== undefined) {
    return bindCustomFunctionValue(definition, node.offset, scope);
  }
  return isStandardGlobal(node.name) ? bindGlobal(node) : undefined;
}

function getColumnNames(scope: Scope): string[] {
  return getScopeChain(scope).flatMap(({ columns, aliases }) =>
    [...columns, ...aliases].map(({ name }) => name),
  );
}

export function bindName(
  node: ExpressionOf<'name'>,
  scope: Scope,
): BoundExpression {
  const expression =
    bindColumnOrAlias(node, scope) ??
    (node.isInJavaScriptCall ? bindJavaScriptName(node, scope) : undefined);
  if (expression !== undefined) {
    return expression;
  }
  const error = createUnknownNameError('column', node, getColumnNames(scope));
  throw node.isDoubleQuoted
    ? new SqlError(
        error.code,
        `${error.message} Text takes single quotes.`,
        node.offset,
      )
    : error;
}

/**
 * Returns whether `object.memberName` is a member of a JavaScript global. `Date.now` is one even
 * beside a column `date`, whereas `Date.slice` then refers to the column.
 */
export function isGlobalMember(
  object: Expression,
  memberName: string,
  scope: Scope,
): object is ExpressionOf<'name'> {
  if (
    object.kind !== 'name' ||
    object.isDoubleQuoted ||
    !isStandardGlobal(object.name)
  ) {
    return false;
  }
  const isOwnMember =
    memberName !== 'length' &&
    Object.hasOwn(Object(getGlobal(object.name)), memberName);
  return isOwnMember || bindColumnOrAlias(object, scope) === undefined;
}

/** Binds the value on the left of a dot. */
export function bindObject(object: Expression, scope: Scope): BoundExpression {
  if (object.kind !== 'name') {
    return bindExpression(object, scope);
  }
  const expression =
    bindColumnOrAlias(object, scope) ?? bindJavaScriptName(object, scope);
  if (expression === undefined) {
    const tableNames = getScopeChain(scope).flatMap(({ tables }) =>
      tables.map(table => table.name),
    );
    throw createUnknownNameError('table or column', object, [
      ...tableNames.filter(name => name !== ''),
      ...getColumnNames(scope),
      ...STANDARD_GLOBAL_NAMES,
    ]);
  }
  return expression;
}

/** Binds `a.b` as a column of table `a`, or else as a JavaScript property. */
export function bindMember(
  node: ExpressionOf<'member'>,
  scope: Scope,
): BoundExpression {
  const column = findReferencedColumn(node, scope);
  if (column !== undefined) {
    return referenceColumn(column, scope);
  }
  const { object } = node;
  if (
    object.kind === 'name' &&
    bindColumnOrAlias(object, scope) === undefined
  ) {
    const table = findByName(
      getScopeChain(scope).flatMap(({ tables }) => tables),
      object.name,
    );
    if (table !== undefined) {
      throw createUnknownNameError(
        'column',
        node,
        table.columns.map(({ name }) => name),
      );
    }
  }
  return bindPropertyAccess(node, scope);
}
