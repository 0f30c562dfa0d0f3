import { getGlobal } from '../javascript/globals';
import {
  callMethod,
  getProperty,
  type UserFunction,
} from '../javascript/userCalls';
import type { Expression, ExpressionOf } from '../parser/expressionNodes';
import type { Identifier } from '../parser/statementNodes';
import { createUnknownNameError, SqlError } from '../SqlError';
import {
  isNumericType,
  isTemporalType,
  isTextType,
  type ValueType,
} from '../values/types';
import { bindExpression, bindExpressions } from './bindExpression';
import { bindObject, isGlobalMember } from './bindName';
import { type BoundExpression, createConstant } from './BoundExpression';
import { bindGlobal, createUserCall } from './javascriptValues';
import type { Scope } from './Scope';

type MemberNode = ExpressionOf<'member' | 'methodCall'>;

function getPrototype(type: ValueType): object | null {
  if (isTextType(type)) {
    return String.prototype;
  }
  if (isNumericType(type)) {
    return Number.prototype;
  }
  return type === 'set' ? Array.prototype : null;
}

function validateMember(
  owner: object | null,
  member: Identifier,
  subject: string,
): void {
  if (owner !== null && !(member.name in owner)) {
    throw createUnknownNameError(
      subject,
      member,
      Object.getOwnPropertyNames(owner),
    );
  }
}

/** Binds the object of `node`, and checks the member's name where the object's type is known. */
function bindReceiver(node: MemberNode, scope: Scope): BoundExpression {
  const subject = node.kind === 'member' ? 'property' : 'function';
  if (isGlobalMember(node.object, node.name, scope)) {
    validateMember(Object(getGlobal(node.object.name)), node, subject);
    return bindGlobal(node.object);
  }
  const receiver = bindObject(node.object, scope);
  if (receiver.javascriptValue !== undefined) {
    return receiver;
  }
  if (
    isTemporalType(receiver.type) &&
    node.name in Date.prototype &&
    !(node.name in String.prototype)
  ) {
    throw new SqlError(
      'unknown_name',
      `A ${receiver.type} is text in JavaScript. Use new Date(value).${node.name}().`,
      node.offset,
    );
  }
  validateMember(getPrototype(receiver.type), node, subject);
  return receiver;
}

/**
 * Binds a call of a global, which gives NULL for a NULL argument instead of reading it as 0.
 * A literal NULL after the first argument is an omitted argument, as in `JSON.stringify(x, null, 2)`.
 */
function bindGlobalCall(
  { name, offset }: Identifier,
  run: UserFunction,
  nodes: Expression[],
  scope: Scope,
): BoundExpression {
  const args = nodes.map((node, index) =>
    index > 0 && node.kind === 'literal' && node.value === null
      ? createConstant(undefined, 'null')
      : bindExpression(node, scope),
  );
  return createUserCall({ label: `${name}()`, offset }, run, args, {
    acceptsNull: false,
  });
}

export function bindGlobalFunctionCall(
  node: ExpressionOf<'call'>,
  scope: Scope,
): BoundExpression {
  return bindGlobalCall(
    node,
    (...args) => callMethod(globalThis, node.name, args),
    node.args,
    scope,
  );
}

export function bindConstructorCall(
  { path, args, offset }: ExpressionOf<'new'>,
  scope: Scope,
): BoundExpression {
  const constructor = path.reduce<unknown>((owner, name) => {
    validateMember(Object(owner), { name, offset }, 'constructor');
    return getProperty(owner, name);
  }, globalThis);
  const construct: UserFunction = (...values) =>
    Reflect.construct(constructor as UserFunction, values);
  const label = `new ${path.join('.')}`;
  const call = bindGlobalCall({ name: label, offset }, construct, args, scope);
  return label === 'new Date' ? { ...call, type: 'datetime' } : call;
}

export function bindMethodCall(
  node: ExpressionOf<'methodCall'>,
  scope: Scope,
): BoundExpression {
  const { object, name, offset } = node;
  const receiver = bindReceiver(node, scope);
  if (isGlobalMember(object, name, scope)) {
    const owner = getGlobal(object.name);
    return bindGlobalCall(
      { name: `${object.name}.${name}`, offset },
      (...args) => callMethod(owner, name, args),
      node.args,
      scope,
    );
  }
  return createUserCall(
    { label: `${name}()`, offset },
    (value, ...args) => callMethod(value, name, args),
    [receiver, ...bindExpressions(node.args, scope)],
  );
}

export function bindPropertyAccess(
  node: ExpressionOf<'member'>,
  scope: Scope,
): BoundExpression {
  const args = [bindReceiver(node, scope), createConstant(node.name, 'text')];
  return createUserCall(
    { label: `.${node.name}`, offset: node.offset },
    getProperty,
    args,
  );
}

export function bindIndexAccess(
  node: ExpressionOf<'index'>,
  scope: Scope,
): BoundExpression {
  const args = [
    bindExpression(node.object, scope),
    bindObject(node.index, scope),
  ];
  return createUserCall(
    { label: 'The index', offset: node.offset },
    getProperty,
    args,
  );
}
