import type { ProgressCounter } from '../ExecutionMonitor';
import { MAX_SQL_BYTES } from '../limits';
import { findNearestName } from '../names';
import { createUnsupportedError, SqlError } from '../SqlError';
import { TRANSACTION_WORDS, UNSUPPORTED_STATEMENT_WORDS } from './keywords';
import { parseQueryAfterWith, parseWith } from './parseQuery';
import {
  parseAlterTable,
  parseCreateTable,
  parseDropTable,
} from './parseSchemaChange';
import { parseDelete, parseInsert, parseUpdate } from './parseWrite';
import type { Statement } from './statementNodes';
import { TokenStream } from './TokenStream';

const STATEMENT_WORDS = [
  'SELECT',
  'INSERT',
  'UPDATE',
  'DELETE',
  'CREATE',
  'ALTER',
  'DROP',
];

/** Counts UTF-8 bytes without TextEncoder, which the server's sandbox does not have. */
function countUtf8Bytes(text: string): number {
  let byteCount = text.length;
  for (const [character] of text.matchAll(/\P{ASCII}/gu)) {
    byteCount += character < '\u0800' ? 1 : 2;
  }
  return byteCount;
}

export function validateSqlSize(sql: string): void {
  if (sql.length > MAX_SQL_BYTES || countUtf8Bytes(sql) > MAX_SQL_BYTES) {
    throw new SqlError(
      'limit_exceeded',
      'The SQL text exceeds the limit of 1 MB.',
    );
  }
}

/** Consumes empty statements, and returns whether another statement follows. */
export function skipToStatement(tokens: TokenStream): boolean {
  while (tokens.isAt(';')) {
    tokens.consumeToken();
  }
  return tokens.current.kind !== 'end';
}

/** Parses `sql`, which must contain exactly one statement. */
export function parseSingleStatement(
  sql: string,
  progress: ProgressCounter,
): Statement {
  validateSqlSize(sql);
  const tokens = new TokenStream(sql, progress);
  if (!skipToStatement(tokens)) {
    throw new SqlError('syntax_error', 'There is no statement to run.');
  }
  const statement = parseStatement(tokens);
  if (skipToStatement(tokens)) {
    throw new SqlError(
      'invalid_statement',
      'Only one statement is allowed here.',
      tokens.current.start,
    );
  }
  return statement;
}

/** Parses one statement and stops at its semicolon or at the end of the text. */
export function parseStatement(tokens: TokenStream): Statement {
  const statement = parseSchemaStatement(tokens) ?? parseDataStatement(tokens);
  if (tokens.current.kind !== 'end' && !tokens.isAt(';')) {
    throw tokens.createError('the end of the statement');
  }
  return statement;
}

function parseSchemaStatement(tokens: TokenStream): Statement | null {
  switch (tokens.current.terminal) {
    case 'CREATE':
      return parseCreateTable(tokens);
    case 'ALTER':
      return parseAlterTable(tokens);
    case 'DROP':
      return parseDropTable(tokens);
    default:
      return null;
  }
}

function parseDataStatement(tokens: TokenStream): Statement {
  const commonTables = parseWith(tokens);
  switch (tokens.current.terminal) {
    case 'SELECT':
    case 'VALUES':
      return {
        kind: 'select',
        query: parseQueryAfterWith(tokens, commonTables),
      };
    case 'INSERT':
      return parseInsert(tokens, commonTables);
    case 'UPDATE':
      return parseUpdate(tokens, commonTables);
    case 'DELETE':
      return parseDelete(tokens, commonTables);
    default:
      throw createUnknownStatementError(tokens);
  }
}

function createUnknownStatementError(tokens: TokenStream): SqlError {
  const { kind, terminal, start } = tokens.current;
  if (TRANSACTION_WORDS.has(terminal)) {
    return createUnsupportedError(
      `A transaction (${terminal})`,
      start,
      'Each statement is saved when it runs.',
    );
  }
  if (UNSUPPORTED_STATEMENT_WORDS.has(terminal)) {
    return createUnsupportedError(terminal, start);
  }
  const nearestWord =
    kind === 'word' ? findNearestName(terminal, STATEMENT_WORDS) : null;
  const hasSuggestion = nearestWord !== null && nearestWord !== terminal;
  return tokens.createError(
    'a statement',
    hasSuggestion ? `Did you mean ${nearestWord}?` : '',
  );
}
