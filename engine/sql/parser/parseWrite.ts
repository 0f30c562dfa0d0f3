import { createUnsupportedError } from '../SqlError';
import { parseExpression, parseOptionalClause } from './parseExpression';
import { createQuery, isAtQuery, parseQuery } from './parseQuery';
import type {
  Assignment,
  CommonTable,
  DeleteStatement,
  InsertStatement,
  UpdateStatement,
} from './statementNodes';
import type { TokenStream } from './TokenStream';

export function parseInsert(
  tokens: TokenStream,
  commonTables: CommonTable[],
): InsertStatement {
  tokens.expect('INSERT');
  rejectConflictAction(tokens, 'INSERT');
  tokens.expect('INTO');
  const table = tokens.parseIdentifier('a table name');
  if (tokens.accept('DEFAULT', 'VALUES')) {
    const source = createQuery({
      kind: 'values',
      rows: [[]],
      offset: table.offset,
    });
    return { kind: 'insert', commonTables, table, columns: [], source };
  }
  const columns = tokens.isAt('(') ? tokens.parseColumnNames() : null;
  if (!isAtQuery(tokens)) {
    throw tokens.createError('VALUES or SELECT');
  }
  const source = parseQuery(tokens);
  if (tokens.isAt('ON')) {
    throw createUnsupportedError(
      `ON ${tokens.peekAfter().terminal}`,
      tokens.current.start,
    );
  }
  return { kind: 'insert', commonTables, table, columns, source };
}

export function parseUpdate(
  tokens: TokenStream,
  commonTables: CommonTable[],
): UpdateStatement {
  tokens.expect('UPDATE');
  rejectConflictAction(tokens, 'UPDATE');
  const table = tokens.parseIdentifier('a table name');
  const alias = tokens.parseAlias();
  tokens.expect('SET');
  const assignments = tokens.parseList(parseAssignment);
  const where = parseOptionalClause(tokens, 'WHERE');
  rejectQueryClause(tokens, 'UPDATE');
  return { kind: 'update', commonTables, table, alias, assignments, where };
}

export function parseDelete(
  tokens: TokenStream,
  commonTables: CommonTable[],
): DeleteStatement {
  tokens.expect('DELETE', 'FROM');
  const table = tokens.parseIdentifier('a table name');
  const alias = tokens.parseAlias();
  const where = parseOptionalClause(tokens, 'WHERE');
  rejectQueryClause(tokens, 'DELETE');
  return { kind: 'delete', commonTables, table, alias, where };
}

function parseAssignment(tokens: TokenStream): Assignment {
  const column = tokens.parseIdentifier('a column name');
  tokens.expect('=');
  return { column, value: parseExpression(tokens) };
}

function rejectConflictAction(
  tokens: TokenStream,
  statementName: string,
): void {
  if (tokens.isAt('OR')) {
    throw createUnsupportedError(
      `${statementName} OR ${tokens.peekAfter().terminal}`,
      tokens.current.start,
    );
  }
}

function rejectQueryClause(tokens: TokenStream, statementName: string): void {
  const { terminal, start } = tokens.current;
  if (['FROM', 'USING', 'ORDER', 'LIMIT'].includes(terminal)) {
    throw createUnsupportedError(
      `${statementName} ... ${terminal}`,
      start,
      'Use a subquery.',
    );
  }
}
