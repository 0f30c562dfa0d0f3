import * as acorn from 'acorn';
import {
  describeSyntaxError,
  ECMA_VERSION,
  findReferences,
} from '../javascript/syntax';
import { SqlError } from '../SqlError';
import type { Expression } from './expressionNodes';
import type { TokenStream } from './TokenStream';

const { tokTypes } = acorn;
const OPENING_TOKENS = [
  tokTypes.parenL,
  tokTypes.bracketL,
  tokTypes.braceL,
  tokTypes.dollarBraceL,
];
const CLOSING_TOKENS = [tokTypes.parenR, tokTypes.bracketR, tokTypes.braceR];
const FUNCTION_START =
  /function\b[\s\w$*]*\(|(?:[\p{L}_$][\p{L}\p{N}_$]*|\([^()]*\))\s*=>/uy;

export function isAtJavaScriptFunction(tokens: TokenStream): boolean {
  FUNCTION_START.lastIndex = tokens.current.start;
  return FUNCTION_START.test(tokens.sql);
}

/** Returns whether a regular expression, array, object or string with JavaScript escapes is next. */
export function isAtJavaScriptLiteral(tokens: TokenStream): boolean {
  const { kind, terminal, value, start } = tokens.current;
  if (kind === 'string' || kind === 'quotedName') {
    const isTemplate = tokens.sql[start] === '`' && value.includes('${');
    return isTemplate || (tokens.isInJavaScriptCall && value.includes('\\'));
  }
  return terminal === '/' || terminal === '[' || terminal === '{';
}

export function parseJavaScriptLiteral(tokens: TokenStream): Expression {
  return parseJavaScript(tokens, findLiteralEnd);
}

export function parseJavaScriptFunction(tokens: TokenStream): Expression {
  return parseJavaScript(tokens, findArgumentEnd);
}

function getDepthChange({ type }: acorn.Token): number {
  return (
    Number(OPENING_TOKENS.includes(type)) -
    Number(CLOSING_TOKENS.includes(type))
  );
}

/** Returns the offset after the first token of `text`, or after the delimiter that closes it. */
function findLiteralEnd(text: string): number {
  let depth = 0;
  let isInTemplate = false;
  for (const token of acorn.tokenizer(text, { ecmaVersion: ECMA_VERSION })) {
    depth += getDepthChange(token);
    if (depth === 0 && token.type === tokTypes.backQuote) {
      isInTemplate = !isInTemplate;
    }
    if (depth === 0 && !isInTemplate) {
      return token.end;
    }
  }
  return text.length;
}

/** Returns the offset after the last token of the call argument that starts `text`. */
function findArgumentEnd(text: string): number {
  let depth = 0;
  let end = 0;
  for (const token of acorn.tokenizer(text, { ecmaVersion: ECMA_VERSION })) {
    depth += getDepthChange(token);
    if (depth < 0 || (depth === 0 && token.type === tokTypes.comma)) {
      break;
    }
    end = token.end;
  }
  return end;
}

function getStringValue(node: acorn.AnyNode | null): string | null {
  return node?.type === 'Literal' && typeof node.value === 'string'
    ? node.value
    : null;
}

/** Returns the value of a string or an array of strings, which is a SQL value as well. */
function getSqlValue(node: acorn.Expression): string | string[] | null {
  if (node.type !== 'ArrayExpression') {
    return getStringValue(node);
  }
  const elements = node.elements.map(getStringValue);
  return elements.every(element => element !== null) ? elements : null;
}

/** Delimits the JavaScript first, because acorn would otherwise continue into the following SQL. */
function parseJavaScript(
  tokens: TokenStream,
  findEnd: (text: string) => number,
): Expression {
  const offset = tokens.current.start;
  const remainingText = tokens.sql.slice(offset);
  try {
    const text = remainingText.slice(0, findEnd(remainingText));
    const node = acorn.parseExpressionAt(text, 0, {
      ecmaVersion: ECMA_VERSION,
      sourceType: 'module',
    });
    tokens.skipTo(offset + node.end);
    const value = getSqlValue(node);
    const code = text.slice(0, node.end);
    return value === null
      ? { kind: 'javascript', code, references: findReferences(code), offset }
      : { kind: 'literal', value, offset };
  } catch (error) {
    const syntaxError = describeSyntaxError(error);
    throw new SqlError(
      'syntax_error',
      `Invalid JavaScript: ${syntaxError.message}.`,
      offset + syntaxError.offset,
    );
  }
}
