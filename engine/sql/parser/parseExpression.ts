import { createUnsupportedError } from '../SqlError';
import type {
  ArithmeticOperator,
  ComparisonOperator,
  Expression,
} from './expressionNodes';
import { parseOperand } from './parseOperand';
import { createTableQuery, isAtQuery, parseQuery } from './parseQuery';
import type { TokenStream } from './TokenStream';

const EQUALITY_PRECEDENCE = 1;
const ORDER_PRECEDENCE = 2;

/** SQLite's binary operators that bind more tightly than NOT, from lowest precedence to highest. */
const PRECEDENCE_BY_OPERATOR = new Map(
  [
    [
      '=',
      '==',
      '<>',
      '!=',
      'IS',
      'ISNULL',
      'NOTNULL',
      'NOT',
      'IN',
      'LIKE',
      'BETWEEN',
    ],
    ['<', '<=', '>', '>='],
    ['+', '-'],
    ['*', '/', '%'],
    ['||'],
    ['COLLATE'],
  ].flatMap((operators, index) =>
    operators.map(operator => [operator, EQUALITY_PRECEDENCE + index] as const),
  ),
);

export function parseExpression(tokens: TokenStream): Expression {
  return tokens.parseNested(parseDisjunction);
}

/** Parses `keyword expression` if `keyword` is next. */
export function parseOptionalClause(
  tokens: TokenStream,
  keyword: string,
): Expression | null {
  return tokens.accept(keyword) ? parseExpression(tokens) : null;
}

function parseDisjunction(tokens: TokenStream): Expression {
  return parseLogical(tokens, 'OR', parseConjunction);
}

function parseConjunction(tokens: TokenStream): Expression {
  return parseLogical(tokens, 'AND', parseBinary);
}

function parseLogical(
  tokens: TokenStream,
  operator: 'AND' | 'OR',
  parseTerm: (tokens: TokenStream) => Expression,
): Expression {
  const offset = tokens.current.start;
  const operands = [parseTerm(tokens)];
  while (tokens.accept(operator)) {
    operands.push(parseTerm(tokens));
  }
  return operands.length === 1
    ? operands[0]
    : { kind: 'logical', operator, operands, offset };
}

/** Parses operators of at least `minPrecedence` by precedence climbing. */
function parseBinary(
  tokens: TokenStream,
  minPrecedence = EQUALITY_PRECEDENCE,
): Expression {
  let left = parseUnary(tokens);
  for (;;) {
    const precedence = PRECEDENCE_BY_OPERATOR.get(tokens.current.terminal);
    if (precedence === undefined || precedence < minPrecedence) {
      return left;
    }
    left = parseOperator(tokens, left, precedence);
    rejectChainedComparison(tokens, left, precedence, minPrecedence);
  }
}

/**
 * Refuses `1 < a < 5` and `a > 5 || b < 2`, which compare the result of a comparison and so hold for
 * every row. `left` is the operation of `precedence` that has just been parsed.
 */
function rejectChainedComparison(
  { current }: TokenStream,
  left: Expression,
  precedence: number,
  minPrecedence: number,
): void {
  const nextPrecedence =
    PRECEDENCE_BY_OPERATOR.get(current.terminal) ?? Infinity;
  if (precedence === ORDER_PRECEDENCE && nextPrecedence === ORDER_PRECEDENCE) {
    throw createUnsupportedError(
      'A chain such as a < b < c',
      current.start,
      'Use AND or BETWEEN.',
    );
  }
  const followsComparison =
    minPrecedence === EQUALITY_PRECEDENCE + 1 ||
    minPrecedence === ORDER_PRECEDENCE + 1;
  if (
    left.kind === 'concatenation' &&
    followsComparison &&
    nextPrecedence <= ORDER_PRECEDENCE
  ) {
    throw createUnsupportedError(
      'The operator || between conditions',
      left.offset,
      'Use OR.',
    );
  }
}

export function parseUnary(tokens: TokenStream): Expression {
  const { terminal: operator, start: offset } = tokens.current;
  if (operator !== '-' && operator !== '+' && operator !== 'NOT') {
    return parseOperand(tokens);
  }
  tokens.consumeToken();
  const operand = tokens.parseNested(
    operator === 'NOT' ? parseBinary : parseUnary,
  );
  return { kind: 'unary', operator, operand, offset };
}

/** Parses the operator that follows `left`, with its remaining operands. */
function parseOperator(
  tokens: TokenStream,
  left: Expression,
  precedence: number,
): Expression {
  const { terminal, start: offset } = tokens.consumeToken();
  const parseRight = () => parseBinary(tokens, precedence + 1);
  const compareWith = (
    operator: ComparisonOperator,
    right: Expression,
  ): Expression => ({
    kind: 'comparison',
    operator,
    left,
    right,
    offset,
  });
  const testNull = () =>
    compareWith('IS', { kind: 'literal', value: null, offset });

  switch (terminal) {
    case '=':
    case '==':
      return compareWith('=', parseRight());
    case '<>':
    case '!=':
      return compareWith('<>', parseRight());
    case '<':
    case '<=':
    case '>':
    case '>=':
      return compareWith(terminal, parseRight());
    case 'IS': {
      const isNegated =
        tokens.accept('NOT') !== tokens.accept('DISTINCT', 'FROM');
      const comparison = compareWith('IS', parseRight());
      return isNegated ? negateCondition(comparison) : comparison;
    }
    case 'ISNULL':
      return testNull();
    case 'NOTNULL':
      return negateCondition(testNull());
    case 'NOT':
      if (
        !['NULL', 'IN', 'LIKE', 'BETWEEN'].includes(tokens.current.terminal)
      ) {
        throw tokens.createError('IN, LIKE, BETWEEN or NULL');
      }
      return negateCondition(
        tokens.accept('NULL')
          ? testNull()
          : parseOperator(tokens, left, precedence),
      );
    case 'IN':
      return parseInOperand(tokens, left, offset);
    case 'LIKE': {
      const pattern = parseRight();
      const escape = tokens.accept('ESCAPE') ? parseRight() : null;
      return { kind: 'like', operand: left, pattern, escape, offset };
    }
    case 'BETWEEN': {
      const low = tokens.parseNested(parseBinary);
      tokens.expect('AND');
      return {
        kind: 'between',
        operand: left,
        low,
        high: parseRight(),
        offset,
      };
    }
    case '||':
      return createConcatenation(left, parseRight(), offset);
    case 'COLLATE':
      return parseCollation(tokens, left, offset);
    default: {
      const operator = terminal as ArithmeticOperator;
      return {
        kind: 'arithmetic',
        operator,
        left,
        right: parseRight(),
        offset,
      };
    }
  }
}

/** As in SQLite, COLLATE NOCASE on either operand applies to the result. */
function createConcatenation(
  left: Expression,
  right: Expression,
  offset: number,
): Expression {
  const concatenation: Expression = {
    kind: 'concatenation',
    left: left.kind === 'noCase' ? left.operand : left,
    right: right.kind === 'noCase' ? right.operand : right,
    offset,
  };
  return left.kind === 'noCase' || right.kind === 'noCase'
    ? { kind: 'noCase', operand: concatenation, offset }
    : concatenation;
}

function negateCondition(operand: Expression): Expression {
  return { kind: 'unary', operator: 'NOT', operand, offset: operand.offset };
}

function parseInOperand(
  tokens: TokenStream,
  operand: Expression,
  offset: number,
): Expression {
  if (tokens.isAtIdentifier()) {
    const query = createTableQuery(tokens.parseIdentifier('a table name'));
    return { kind: 'inQuery', operand, query, offset };
  }
  return tokens.parseParenthesized((): Expression => {
    if (isAtQuery(tokens)) {
      return { kind: 'inQuery', operand, query: parseQuery(tokens), offset };
    }
    const items = tokens.isAt(')') ? [] : tokens.parseList(parseExpression);
    return { kind: 'inList', operand, items, offset };
  });
}

function parseCollation(
  tokens: TokenStream,
  operand: Expression,
  offset: number,
): Expression {
  if (tokens.accept('BINARY')) {
    return operand;
  }
  if (tokens.accept('NOCASE')) {
    return { kind: 'noCase', operand, offset };
  }
  const { name } = tokens.parseIdentifier('NOCASE or BINARY');
  throw createUnsupportedError(
    `COLLATE ${name}`,
    offset,
    'Use NOCASE or BINARY.',
  );
}
