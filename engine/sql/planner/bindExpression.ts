import type { Expression, ExpressionOf } from '../parser/expressionNodes';
import {
  createUnsupportedError,
  locateError,
  SqlError,
  validateDepth,
} from '../SqlError';
import { getValueType, type Value } from '../values/types';
import { bindArithmetic, bindUnary } from './bindArithmetic';
import { bindCall } from './bindCall';
import { bindCase } from './bindConditional';
import {
  bindConstructorCall,
  bindIndexAccess,
  bindMethodCall,
} from './bindJavaScript';
import { bindJavaScriptCode } from './bindJavaScriptCode';
import { bindMember, bindName } from './bindName';
import {
  bindBetween,
  bindComparison,
  bindInList,
  bindLike,
} from './bindPredicate';
import { bindFirstRowSubquery, bindInQuery } from './bindSubquery';
import {
  type BoundExpression,
  createCall,
  createConstant,
} from './BoundExpression';
import { castToType, coerceToBoolean, coerceToText } from './coercions';
import type { Scope } from './Scope';

/** Resolves the names in `node` and infers its type. */
export function bindExpression(
  node: Expression,
  scope: Scope,
): BoundExpression {
  const { planner } = scope;
  planner.progress.countStep();
  validateDepth(planner.expressionDepth++, node.offset);
  let expression: BoundExpression;
  try {
    expression = bindNode(node, scope);
  } catch (error) {
    throw locateError(error, node.offset);
  }
  planner.expressionDepth--;
  if (expression.javascriptValue !== undefined) {
    planner.usesJavaScript = true;
    planner.volatileExpressionCount++;
  }
  return expression;
}

export function bindExpressions(
  nodes: Expression[],
  scope: Scope,
): BoundExpression[] {
  return nodes.map(node => bindExpression(node, scope));
}

/** Binds `node` as an expression that is true, false or NULL. */
export function bindCondition(node: Expression, scope: Scope): BoundExpression {
  return coerceToBoolean(bindExpression(node, scope));
}

function bindNode(node: Expression, scope: Scope): BoundExpression {
  switch (node.kind) {
    case 'literal':
      return createConstant(
        node.value,
        node.isDecimal ? 'number' : getValueType(node.value),
      );
    case 'parameter':
      return bindParameter(node, scope);
    case 'name':
      return bindName(node, scope);
    case 'member':
      return bindMember(node, scope);
    case 'index':
      return bindIndexAccess(node, scope);
    case 'call':
      return bindCall(node, scope);
    case 'methodCall':
      return bindMethodCall(node, scope);
    case 'new':
      return bindConstructorCall(node, scope);
    case 'javascript':
      return bindJavaScriptCode(node, scope);
    case 'unary':
      return bindUnary(node, scope);
    case 'logical': {
      const args = node.operands.map(operand => bindCondition(operand, scope));
      return {
        kind: node.operator === 'AND' ? 'and' : 'or',
        args,
        type: 'bool',
      };
    }
    case 'comparison':
      return bindComparison(node, scope);
    case 'arithmetic':
      return bindArithmetic(node, scope);
    case 'concatenation':
      return createCall(
        concatenateText,
        bindExpressions([node.left, node.right], scope).map(coerceToText),
        'text',
      );
    case 'between':
      return bindBetween(node, scope);
    case 'like':
      return bindLike(node, scope);
    case 'inList':
      return bindInList(node, scope);
    case 'inQuery':
      return bindInQuery(node, scope);
    case 'exists':
    case 'subquery':
      return bindFirstRowSubquery(node, scope);
    case 'case':
      return bindCase(node, scope);
    case 'cast':
      return {
        ...castToType(
          bindExpression(node.operand, scope),
          node.type,
          node.scale,
        ),
        hasAffinity: true,
      };
    case 'noCase':
      throw createUnsupportedError(
        'COLLATE outside a comparison, GROUP BY or ORDER BY',
        node.offset,
        'Use LOWER(value).',
      );
  }
}

function concatenateText(left: string, right: string): string {
  return left + right;
}

/** A parameter is a constant of the plan, so it has the type of its value, as a literal does. */
function bindParameter(
  { key, label, offset }: ExpressionOf<'parameter'>,
  { planner }: Scope,
): BoundExpression {
  const { parameters } = planner;
  if (parameters === null) {
    return createConstant(null, 'unknown');
  }
  if (!Object.prototype.propertyIsEnumerable.call(parameters, key)) {
    throw new SqlError(
      'invalid_statement',
      `Parameter ${label} has no value.`,
      offset,
    );
  }
  const value: Value = Reflect.get(parameters, key);
  return createConstant(value, getValueType(value));
}
