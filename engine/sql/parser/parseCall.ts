import { isBuiltInFunction } from '../functions/builtInFunctions';
import { MAX_ARGUMENTS } from '../limits';
import { isSameName } from '../names';
import { createUnsupportedError, SqlError } from '../SqlError';
import type { Expression } from './expressionNodes';
import { parseExpression } from './parseExpression';
import {
  isAtJavaScriptFunction,
  parseJavaScriptFunction,
} from './parseJavaScript';
import type { Identifier } from './statementNodes';
import type { TokenStream } from './TokenStream';

const ADVICE_BY_CLAUSE: Partial<Record<string, string>> = {
  'ORDER BY': 'Sort the rows in a subquery.',
  SEPARATOR: 'Pass the separator as the second argument.',
};

function parseArgument(tokens: TokenStream): Expression {
  return isAtJavaScriptFunction(tokens)
    ? parseJavaScriptFunction(tokens)
    : parseExpression(tokens);
}

function parseArgumentList(
  tokens: TokenStream,
  isJavaScriptCall: boolean,
): Expression[] {
  const wasInJavaScriptCall = tokens.isInJavaScriptCall;
  tokens.isInJavaScriptCall = isJavaScriptCall;
  const args = tokens.isAt(')') ? [] : tokens.parseList(parseArgument);
  tokens.isInJavaScriptCall = wasInJavaScriptCall;
  if (args.length > MAX_ARGUMENTS) {
    throw new SqlError(
      'limit_exceeded',
      `The call exceeds the limit of ${MAX_ARGUMENTS} arguments.`,
      args[MAX_ARGUMENTS].offset,
    );
  }
  return args;
}

export function parseJavaScriptArguments(tokens: TokenStream): Expression[] {
  return tokens.parseParenthesized(() => parseArgumentList(tokens, true));
}

/** Parses the arguments and modifiers of a built-in, custom or global function. */
export function parseFunctionCall(
  tokens: TokenStream,
  { name, offset }: Identifier,
): Expression {
  tokens.expect('(');
  const isDistinct = !tokens.accept('ALL') && tokens.accept('DISTINCT');
  const isRowCount =
    isSameName(name, 'COUNT') && !isDistinct && tokens.accept('*');
  const args = isRowCount
    ? []
    : parseArgumentList(tokens, !isBuiltInFunction(name));
  if (
    ['ORDER', 'SEPARATOR', 'FROM'].includes(tokens.current.terminal) &&
    !isAtUnclosedCall(tokens, name)
  ) {
    const clause = tokens.isAt('ORDER') ? 'ORDER BY' : tokens.current.terminal;
    throw createUnsupportedError(
      `${clause} inside ${name}()`,
      tokens.current.start,
      ADVICE_BY_CLAUSE[clause],
    );
  }
  tokens.expect(')');
  const filter = parseFilter(tokens);
  return { kind: 'call', name, args, isDistinct, filter, offset };
}

/** Distinguishes `SUM(a FROM t` from calls that take a clause in other SQL dialects. */
function isAtUnclosedCall(tokens: TokenStream, name: string): boolean {
  const namesWithClause = tokens.isAt('FROM')
    ? ['EXTRACT', 'SUBSTRING', 'TRIM']
    : ['GROUP_CONCAT', 'STRING_AGG'];
  return !namesWithClause.includes(name.toUpperCase());
}

function parseFilter(tokens: TokenStream): Expression | null {
  if (!tokens.accept('FILTER', '(', 'WHERE')) {
    return null;
  }
  const filter = parseExpression(tokens);
  tokens.expect(')');
  return filter;
}

/** Parses `new Name(...)` or `new Namespace.Name(...)`. */
export function parseConstructorCall(tokens: TokenStream): Expression {
  tokens.expect('NEW');
  const { value: globalName, start: offset } = tokens.consumeToken();
  const path = [globalName];
  if (tokens.accept('.')) {
    path.push(tokens.parseIdentifier('a constructor name').name);
  }
  return { kind: 'new', path, args: parseJavaScriptArguments(tokens), offset };
}
