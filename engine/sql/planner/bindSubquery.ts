import type { ExpressionOf } from '../parser/expressionNodes';
import { SqlError } from '../SqlError';
import { bindExpression } from './bindExpression';
import { bindDerivedTable } from './bindTable';
import { type BoundExpression, createTuple } from './BoundExpression';
import { convertOperands } from './comparisonOperands';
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

export function bindScalarSubquery(
  node: ExpressionOf<'subquery'>,
  scope: Scope,
): BoundExpression {
  const query = planSingleColumnQuery(node, scope);
  const [{ type, origin }] = query.columns;
  return {
    kind: 'subquery',
    mode: 'scalar',
    query,
    type,
    hasAffinity: origin !== null,
    args: [],
  };
}

export function bindExists(
  node: ExpressionOf<'exists'>,
  scope: Scope,
): BoundExpression {
  return {
    kind: 'subquery',
    mode: 'exists',
    query: planQuery(node.query, scope),
    type: 'bool',
    args: [],
  };
}

export function bindInQuery(
  node: ExpressionOf<'inQuery'>,
  scope: Scope,
): BoundExpression {
  let query = planSingleColumnQuery(node, scope);
  const { columns, input } = bindDerivedTable(query, '', scope);
  const [{ expression: item }] = columns;
  const [operand, convertedItem] = convertOperands(
    bindExpression(node.operand, scope),
    item,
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
