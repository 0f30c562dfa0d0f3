import { isStandardGlobal } from '../javascript/globals';
import { compileFunction, type UserFunction } from '../javascript/userCalls';
import type { ExpressionOf } from '../parser/expressionNodes';
import { SqlError } from '../SqlError';
import { bindCustomFunctionValue } from './bindCustomFunction';
import { type BoundExpression, createRuntimeCall } from './BoundExpression';
import { createUserCall } from './javascriptValues';
import { findQualifiedColumn, referenceColumn } from './resolveColumn';
import { getScopeChain, type Scope } from './Scope';

type CodeNode = ExpressionOf<'javascript'>;

/** An ambiguous name is left unbound and not refused, because it can be a local variable. */
function bindColumnVariable(
  name: string,
  scope: Scope,
): BoundExpression | undefined {
  for (const { columns, tables } of getScopeChain(scope)) {
    for (const candidates of [
      columns,
      tables.flatMap(table => table.implicitColumns),
    ]) {
      const matches = candidates.filter(column => column.name === name);
      if (matches.length > 0) {
        return matches.length === 1
          ? referenceColumn(matches[0], scope)
          : undefined;
      }
    }
  }
  return undefined;
}

/** Binds `tableName` to an object with the columns that the code reads as `tableName.column`. */
function bindTableVariable(
  tableName: string,
  node: CodeNode,
  scope: Scope,
): BoundExpression | undefined {
  const entries = node.references.flatMap(({ name, property }) => {
    if (name !== tableName || property === null) {
      return [];
    }
    const column = findQualifiedColumn(scope, tableName, {
      name: property,
      offset: node.offset,
    });
    return column === undefined
      ? []
      : { property, value: referenceColumn(column, scope) };
  });
  if (entries.length === 0) {
    return undefined;
  }
  const createObject: UserFunction = (...values) =>
    Object.fromEntries(
      entries.map(({ property }, index) => [property, values[index]]),
    );
  return createRuntimeCall(
    () => createObject,
    entries.map(entry => entry.value),
    'unknown',
    { acceptsNull: true },
  );
}

function bindFunctionVariable(
  name: string,
  { offset }: CodeNode,
  scope: Scope,
): BoundExpression | undefined {
  const definition = scope.planner.catalog.functions.find(
    candidate => candidate.name === name,
  );
  return definition && bindCustomFunctionValue(definition, offset, scope);
}

function compileCode(
  variableNames: string[],
  { code, offset }: CodeNode,
): UserFunction {
  try {
    return compileFunction(variableNames, `return (${code});`);
  } catch (error) {
    // acorn accepts some code that the runtime does not, such as `await` outside a function.
    throw error instanceof SyntaxError
      ? new SqlError(
          'syntax_error',
          `Invalid JavaScript: ${error.message}.`,
          offset,
        )
      : error;
  }
}

/** Binds a JavaScript literal or function, passing in the columns and custom functions that it names. */
export function bindJavaScriptCode(
  node: CodeNode,
  scope: Scope,
): BoundExpression {
  const variables = new Map<string, BoundExpression>();
  for (const name of new Set(
    node.references.map(reference => reference.name),
  )) {
    const value = isStandardGlobal(name)
      ? undefined
      : (bindTableVariable(name, node, scope) ??
        bindColumnVariable(name, scope) ??
        bindFunctionVariable(name, node, scope));
    if (value !== undefined) {
      variables.set(name, value);
    }
  }
  const evaluateCode = compileCode([...variables.keys()], node);
  return createUserCall(
    { label: 'The JavaScript value', offset: node.offset },
    evaluateCode,
    [...variables.values()],
  );
}
