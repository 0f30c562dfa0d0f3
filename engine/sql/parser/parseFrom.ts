import { MAX_JOINED_TABLES } from '../limits';
import { SqlError } from '../SqlError';
import { parseOptionalClause } from './parseExpression';
import { isAtQuery, parseQuery } from './parseQuery';
import type { JoinReference, TableReference } from './statementNodes';
import type { TokenStream } from './TokenStream';

const JOIN_START_TERMINALS = [
  ',',
  'JOIN',
  'INNER',
  'CROSS',
  'LEFT',
  'RIGHT',
  'NATURAL',
];

/** Parses the tables of a FROM clause. Joins associate to the left. */
export function parseFrom(tokens: TokenStream): TableReference {
  let reference = parseTableReference(tokens);
  let tableCount = 1;
  while (JOIN_START_TERMINALS.includes(tokens.current.terminal)) {
    if (++tableCount > MAX_JOINED_TABLES) {
      throw new SqlError(
        'limit_exceeded',
        `The join exceeds the limit of ${MAX_JOINED_TABLES} tables.`,
        tokens.current.start,
      );
    }
    reference = parseJoin(tokens, reference);
  }
  return reference;
}

function parseJoin(tokens: TokenStream, left: TableReference): JoinReference {
  const offset = tokens.current.start;
  const isNatural = tokens.accept('NATURAL');
  const type =
    !isNatural && tokens.accept(',') ? 'inner' : parseJoinType(tokens);
  const right = parseTableReference(tokens);
  const condition = isNatural ? null : parseOptionalClause(tokens, 'ON');
  const hasUsing = !isNatural && condition === null && tokens.accept('USING');
  const usingColumns = hasUsing ? tokens.parseColumnNames() : [];
  return {
    kind: 'join',
    type,
    left,
    right,
    condition,
    usingColumns,
    isNatural,
    offset,
  };
}

function parseJoinType(tokens: TokenStream): JoinReference['type'] {
  let type: JoinReference['type'] = 'inner';
  if (tokens.isAt('LEFT') || tokens.isAt('RIGHT')) {
    type = tokens.consumeToken().terminal === 'LEFT' ? 'left' : 'right';
    tokens.accept('OUTER');
  } else if (tokens.isAt('INNER') || tokens.isAt('CROSS')) {
    tokens.consumeToken();
  }
  tokens.expect('JOIN');
  return type;
}

function parseTableReference(tokens: TokenStream): TableReference {
  if (!tokens.accept('(')) {
    const table = tokens.parseIdentifier('a table name');
    return { kind: 'table', table, alias: tokens.parseAlias() };
  }
  if (isAtQuery(tokens)) {
    const query = tokens.parseNested(parseQuery);
    tokens.expect(')');
    return { kind: 'subquery', query, alias: tokens.parseAlias() };
  }
  const join = tokens.parseNested(parseFrom);
  tokens.expect(')');
  return join;
}
