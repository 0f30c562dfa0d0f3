import { createUnsupportedError } from '../SqlError';
import type { Expression } from './expressionNodes';
import { parseExpression, parseOptionalClause } from './parseExpression';
import { parseFrom } from './parseFrom';
import type {
  CommonTable,
  Identifier,
  OrderingTerm,
  Query,
  QueryBody,
  Select,
  SelectItem,
  SetOperator,
  Values,
} from './statementNodes';
import type { TokenStream } from './TokenStream';

export function isAtQuery(tokens: TokenStream): boolean {
  return ['SELECT', 'WITH', 'VALUES'].includes(tokens.current.terminal);
}

/** Returns a query of `body` with no WITH, ORDER BY or LIMIT clause. */
export function createQuery(body: QueryBody): Query {
  return {
    commonTables: [],
    body,
    orderBy: [],
    rowLimit: null,
    rowOffset: null,
  };
}

/** Returns the query `SELECT * FROM table`. */
export function createTableQuery(table: Identifier): Query {
  const { offset } = table;
  return createQuery({
    kind: 'select',
    isDistinct: false,
    items: [{ kind: 'wildcard', table: null, offset }],
    from: { kind: 'table', table, alias: null },
    where: null,
    groupBy: [],
    having: null,
    offset,
  });
}

export function parseQuery(tokens: TokenStream): Query {
  return parseQueryAfterWith(tokens, parseWith(tokens));
}

export function parseQueryAfterWith(
  tokens: TokenStream,
  commonTables: CommonTable[],
): Query {
  const body = parseQueryBody(tokens);
  const orderBy = parseByClause(tokens, 'ORDER', parseOrderingTerm);
  return { commonTables, body, orderBy, ...parseLimit(tokens) };
}

export function parseWith(tokens: TokenStream): CommonTable[] {
  if (!tokens.accept('WITH')) {
    return [];
  }
  // As in SQLite, a table that refers to itself is recursive with or without the keyword.
  tokens.accept('RECURSIVE');
  return tokens.parseList(parseCommonTable);
}

function parseCommonTable(tokens: TokenStream): CommonTable {
  const identifier = tokens.parseIdentifier('a table name');
  const columnNames = tokens.isAt('(') ? tokens.parseColumnNames() : null;
  tokens.expect('AS');
  const query = tokens.parseParenthesized(() => tokens.parseNested(parseQuery));
  return { ...identifier, columnNames, query };
}

function parseQueryBody(tokens: TokenStream): QueryBody {
  let left: QueryBody = parseQueryTerm(tokens);
  for (;;) {
    const offset = tokens.current.start;
    const operator = parseSetOperator(tokens);
    if (operator === undefined) {
      return left;
    }
    left = {
      kind: 'compound',
      operator,
      left,
      right: parseQueryTerm(tokens),
      offset,
    };
  }
}

function parseSetOperator(tokens: TokenStream): SetOperator | undefined {
  if (tokens.accept('UNION', 'ALL')) {
    return 'UNION ALL';
  }
  const operator = (['UNION', 'INTERSECT', 'EXCEPT'] as const).find(keyword =>
    tokens.accept(keyword),
  );
  if (operator !== undefined && tokens.isAt('ALL')) {
    throw createUnsupportedError(`${operator} ALL`, tokens.current.start);
  }
  return operator;
}

function parseQueryTerm(tokens: TokenStream): Select | Values {
  return tokens.isAt('VALUES') ? parseValues(tokens) : parseSelect(tokens);
}

function parseValues(tokens: TokenStream): Values {
  const offset = tokens.consumeToken().start;
  const rows = tokens.parseList(() =>
    tokens.parseParenthesized(() => tokens.parseList(parseExpression)),
  );
  return { kind: 'values', rows, offset };
}

function parseSelect(tokens: TokenStream): Select {
  const offset = tokens.current.start;
  tokens.expect('SELECT');
  const isDistinct = !tokens.accept('ALL') && tokens.accept('DISTINCT');
  if (tokens.isAt('TOP') && tokens.peekAfter().kind === 'number') {
    throw createUnsupportedError('TOP', tokens.current.start, 'Use LIMIT.');
  }
  return {
    kind: 'select',
    isDistinct,
    items: tokens.parseList(parseSelectItem),
    from: tokens.accept('FROM') ? parseFrom(tokens) : null,
    where: parseOptionalClause(tokens, 'WHERE'),
    groupBy: parseByClause(tokens, 'GROUP', parseExpression),
    having: parseOptionalClause(tokens, 'HAVING'),
    offset,
  };
}

function parseSelectItem(tokens: TokenStream): SelectItem {
  const offset = tokens.current.start;
  if (tokens.accept('*')) {
    return { kind: 'wildcard', table: null, offset };
  }
  if (
    tokens.isAtIdentifier() &&
    tokens.isAt(tokens.current.terminal, '.', '*')
  ) {
    const table = tokens.parseIdentifier('a table name');
    tokens.expect('.', '*');
    return { kind: 'wildcard', table, offset };
  }
  return {
    kind: 'expression',
    ...parseExpressionWithText(tokens),
    alias: tokens.parseAlias(),
  };
}

function parseExpressionWithText(tokens: TokenStream): {
  expression: Expression;
  text: string;
} {
  const { start } = tokens.current;
  const expression = parseExpression(tokens);
  return { expression, text: tokens.sql.slice(start, tokens.consumedEnd) };
}

function parseByClause<Term>(
  tokens: TokenStream,
  keyword: 'GROUP' | 'ORDER',
  parseTerm: (tokens: TokenStream) => Term,
): Term[] {
  if (!tokens.accept(keyword)) {
    return [];
  }
  tokens.expect('BY');
  return tokens.parseList(parseTerm);
}

function parseOrderingTerm(tokens: TokenStream): OrderingTerm {
  const { expression, text } = parseExpressionWithText(tokens);
  const isDescending = !tokens.accept('ASC') && tokens.accept('DESC');
  let areNullsFirst = !isDescending;
  if (tokens.accept('NULLS', 'FIRST')) {
    areNullsFirst = true;
  } else if (tokens.accept('NULLS', 'LAST')) {
    areNullsFirst = false;
  }
  return { expression, text, isDescending, areNullsFirst };
}

function parseLimit(
  tokens: TokenStream,
): Pick<Query, 'rowLimit' | 'rowOffset'> {
  const firstValue = parseOptionalClause(tokens, 'LIMIT');
  if (firstValue !== null && tokens.accept(',')) {
    return { rowOffset: firstValue, rowLimit: parseExpression(tokens) };
  }
  return {
    rowLimit: firstValue,
    rowOffset: parseOptionalClause(tokens, 'OFFSET'),
  };
}
