import type { ExpressionOf } from '../parser/expressionNodes';
import { SqlError } from '../SqlError';
import { bindComparedValues } from './bindPredicate';
import { bindDerivedTable } from './bindTable';
import {
  type BoundExpression,
  createKey,
  createTuple,
} from './BoundExpression';
import { convertOperands, foldCase } from './comparisonOperands';
import type { QueryPlan } from './planNodes';
import { planQuery } from './planQuery';
import type { Scope } from './Scope';

function planSingleColumnQuery(
  node: ExpressionOf<'subquery' | 'inQuery'>,
  scope: Scope,
): QueryPlan {
  const query = planQuery(node.query, scope);
  if (query.columns.length !== 1) {
    throw new SqlError(
      'invalid_statement',
      `This subquery must return 1 column, not ${query.columns.length}.`,
      node.offset,
    );
  }
  return query;
}

/** Returns the values that determine the result of `query`, if they are usable as a hash key. */
function getMemoKeys({ outerValues }: QueryPlan): BoundExpression[] {
  // Keys do not distinguish true from 1, or a set from its text.
  const isHashable = outerValues.every(
    ({ type }) => type !== 'unknown' && type !== 'set',
  );
  return outerValues.length > 0 && isHashable ? [createKey(outerValues)] : [];
}

/** Binds a scalar subquery or EXISTS, which need only the first row of their query. */
export function bindFirstRowSubquery(
  node: ExpressionOf<'subquery' | 'exists'>,
  scope: Scope,
): BoundExpression {
  const { planner } = scope;
  const previousVolatileCount = planner.volatileExpressionCount;
  const query =
    node.kind === 'exists'
      ? planQuery(node.query, scope)
      : planSingleColumnQuery(node, scope);
  const args =
    planner.volatileExpressionCount === previousVolatileCount
      ? getMemoKeys(query)
      : [];
  if (node.kind === 'exists') {
    return { kind: 'subquery', mode: 'exists', query, type: 'bool', args };
  }
  const [{ type, isCurrencyOrText, origin }] = query.columns;
  return {
    kind: 'subquery',
    mode: 'scalar',
    query,
    type,
    hasAffinity: origin !== null,
    isCurrencyOrText,
    args,
  };
}

export function bindInQuery(
  node: ExpressionOf<'inQuery'>,
  scope: Scope,
): BoundExpression {
  let query = planSingleColumnQuery(node, scope);
  const { columns, input } = bindDerivedTable(query, '', scope);
  const [{ expression: item }] = columns;
  const [value] = bindComparedValues([node.operand], scope);
  const [operand, convertedItem] = convertOperands(
    value,
    node.operand.kind === 'noCase' ? foldCase(item) : item,
  );
  if (convertedItem !== item) {
    query = {
      ...query,
      root: {
        kind: 'project',
        source: input.source,
        row: createTuple([convertedItem]),
      },
    };
  }
  return { kind: 'subquery', mode: 'in', query, type: 'bool', args: [operand] };
}
