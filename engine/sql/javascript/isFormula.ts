import type { AnyNode } from 'acorn';

const FORMULA_NODE_TYPES = new Set(
  `BlockStatement IfStatement ReturnStatement VariableDeclaration VariableDeclarator
  BinaryExpression ConditionalExpression LogicalExpression MemberExpression UnaryExpression
  Identifier Literal TemplateElement TemplateLiteral`.split(/\s+/),
);

function isMathCall(node: AnyNode): boolean {
  return (
    node.type === 'CallExpression' &&
    node.callee.type === 'MemberExpression' &&
    node.callee.object.type === 'Identifier' &&
    node.callee.object.name === 'Math'
  );
}

/** Returns whether `node` has no loops and calls nothing but Math, so that it finishes at once. */
export function isFormula(node: AnyNode): boolean {
  const children = Object.values(node)
    .flat()
    .filter(value => typeof value?.type === 'string');
  return (
    (FORMULA_NODE_TYPES.has(node.type) || isMathCall(node)) &&
    children.every(isFormula)
  );
}
