import { isStandardGlobal } from '../javascript/globals';
import { createUnsupportedError, SqlError } from '../SqlError';
import type { CaseBranch, Expression } from './expressionNodes';
import {
  parseConstructorCall,
  parseFunctionCall,
  parseJavaScriptArguments,
} from './parseCall';
import { parseDeclaredType } from './parseDeclaredType';
import { parseExpression, parseOptionalClause } from './parseExpression';
import {
  isAtJavaScriptLiteral,
  parseJavaScriptLiteral,
} from './parseJavaScript';
import { isAtQuery, parseQuery } from './parseQuery';
import type { TokenStream } from './TokenStream';

/** Parses a primary expression and the property accesses and method calls that follow it. */
export function parseOperand(tokens: TokenStream): Expression {
  let object = parsePrimary(tokens);
  for (;;) {
    const offset = tokens.current.start;
    if (tokens.accept('.')) {
      object = parseMember(tokens, object);
    } else if (tokens.accept('[')) {
      object = {
        kind: 'index',
        object,
        index: parseExpression(tokens),
        offset,
      };
      tokens.expect(']');
    } else {
      return object;
    }
  }
}

function parseMember(tokens: TokenStream, object: Expression): Expression {
  const { kind, value: name, start: offset } = tokens.current;
  if (kind !== 'word' && kind !== 'quotedName') {
    throw tokens.createError('a column, property or method name');
  }
  tokens.consumeToken();
  return tokens.isAt('(')
    ? {
        kind: 'methodCall',
        object,
        name,
        args: parseJavaScriptArguments(tokens),
        offset,
      }
    : { kind: 'member', object, name, offset };
}

function parsePrimary(tokens: TokenStream): Expression {
  const { kind, terminal, start: offset } = tokens.current;
  if (isAtJavaScriptLiteral(tokens)) {
    return parseJavaScriptLiteral(tokens);
  }
  switch (kind) {
    case 'number':
      return parseNumber(tokens);
    case 'string':
      return { kind: 'literal', value: tokens.consumeToken().value, offset };
    case 'parameter':
      return parseParameter(tokens);
  }
  switch (terminal) {
    case '(':
      return tokens.parseParenthesized(parseParenthesizedContent);
    case 'NULL':
      tokens.consumeToken();
      return { kind: 'literal', value: null, offset };
    case 'TRUE':
    case 'FALSE':
      tokens.consumeToken();
      return { kind: 'literal', value: terminal === 'TRUE', offset };
    case 'CURRENT_DATE':
    case 'CURRENT_TIME':
    case 'CURRENT_TIMESTAMP':
      tokens.consumeToken();
      tokens.accept('(', ')');
      return {
        kind: 'call',
        name: terminal,
        args: [],
        isDistinct: false,
        filter: null,
        offset,
      };
    case 'CASE':
      return parseCase(tokens);
    case 'EXISTS':
      tokens.consumeToken();
      return {
        kind: 'exists',
        query: tokens.parseParenthesized(parseQuery),
        offset,
      };
    default:
      return parseNamedOperand(tokens);
  }
}

function parseNamedOperand(tokens: TokenStream): Expression {
  const { terminal, start: offset, end } = tokens.current;
  if (tokens.isAt('CAST', '(')) {
    return parseCast(tokens);
  }
  if (isAtConstructorCall(tokens)) {
    return parseConstructorCall(tokens);
  }
  if (terminal === 'X' && tokens.sql[end] === "'") {
    throw createUnsupportedError('A BLOB literal', offset);
  }
  if (
    ['ALL', 'ANY', 'SOME'].includes(terminal) &&
    tokens.isAt(terminal, '(', 'SELECT')
  ) {
    throw createUnsupportedError(
      `${terminal} (SELECT ...)`,
      offset,
      'Use IN, EXISTS, MIN or MAX.',
    );
  }
  const identifier = tokens.parseIdentifier('an expression');
  if (tokens.isAt('(')) {
    return parseFunctionCall(tokens, identifier);
  }
  if (
    terminal === 'INTERVAL' &&
    ['number', 'string'].includes(tokens.current.kind)
  ) {
    throw createUnsupportedError(
      'INTERVAL',
      offset,
      "Use DATE(value, '+1 day').",
    );
  }
  return {
    kind: 'name',
    name: identifier.name,
    isDoubleQuoted: tokens.sql[offset] === '"',
    isInJavaScriptCall: tokens.isInJavaScriptCall,
    offset,
  };
}

/** Distinguishes `new Date(` and `new Intl.` from a column named `new`. */
function isAtConstructorCall(tokens: TokenStream): boolean {
  return tokens.isAt('NEW') && isStandardGlobal(tokens.peekAfter().value);
}

function parseNumber(tokens: TokenStream): Expression {
  const { value: text, start: offset } = tokens.consumeToken();
  const value = Number(text);
  if (!Number.isFinite(value)) {
    throw new SqlError('invalid_value', 'The number is too large.', offset);
  }
  const isDecimal = /^\d*[.e]/i.test(text);
  if (!isDecimal && !Number.isSafeInteger(value)) {
    throw new SqlError(
      'limit_exceeded',
      `The integer exceeds the limit of ${Number.MAX_SAFE_INTEGER}. Put it in single quotes to keep it as text.`,
      offset,
    );
  }
  return { kind: 'literal', value, isDecimal, offset };
}

function parseParameter(tokens: TokenStream): Expression {
  const { value: label, start: offset } = tokens.consumeToken();
  if (!/^[?$]\d*$/.test(label)) {
    return { kind: 'parameter', label, key: label.slice(1), offset };
  }
  const position =
    label === '?'
      ? tokens.positionalParameterCount + 1
      : Number(label.slice(1));
  tokens.positionalParameterCount = Math.max(
    tokens.positionalParameterCount,
    position,
  );
  return {
    kind: 'parameter',
    label: `?${position}`,
    key: position - 1,
    offset,
  };
}

function parseParenthesizedContent(tokens: TokenStream): Expression {
  const offset = tokens.current.start;
  if (isAtQuery(tokens)) {
    return { kind: 'subquery', query: parseQuery(tokens), offset };
  }
  const expression = parseExpression(tokens);
  if (tokens.isAt(',')) {
    throw createUnsupportedError('A row value such as (a, b)', offset);
  }
  return expression;
}

function parseCase(tokens: TokenStream): Expression {
  const offset = tokens.consumeToken().start;
  const operand = tokens.isAt('WHEN') ? null : parseExpression(tokens);
  const branches: CaseBranch[] = [];
  do {
    tokens.expect('WHEN');
    const condition = parseExpression(tokens);
    tokens.expect('THEN');
    branches.push({ condition, result: parseExpression(tokens) });
  } while (tokens.isAt('WHEN'));
  const fallback = parseOptionalClause(tokens, 'ELSE');
  tokens.expect('END');
  return { kind: 'case', operand, branches, fallback, offset };
}

function parseCast(tokens: TokenStream): Expression {
  const offset = tokens.consumeToken().start;
  return tokens.parseParenthesized(() => {
    const operand = parseExpression(tokens);
    tokens.expect('AS');
    const { type, scale } = parseDeclaredType(tokens);
    return { kind: 'cast', operand, type, scale, offset };
  });
}
