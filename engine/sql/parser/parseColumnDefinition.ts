import { createUnsupportedError } from '../SqlError';
import { parseDeclaredType } from './parseDeclaredType';
import { parseUnary } from './parseExpression';
import type {
  ColumnAttribute,
  ColumnAttributes,
  Identifier,
} from './statementNodes';
import type { TokenStream } from './TokenStream';

/** Distinguishes MySQL's `KEY name (column)` and `INDEX (column)` from the column `key VARCHAR(20)`. */
function isAtIndexDefinition(tokens: TokenStream): boolean {
  if (!tokens.isAt('KEY') && !tokens.isAt('INDEX')) {
    return false;
  }
  const next = tokens.peekAfter();
  const parenthesis = next.terminal === '(' ? next : tokens.peekAfter(next);
  return (
    parenthesis.terminal === '(' &&
    ['word', 'quotedName'].includes(tokens.peekAfter(parenthesis).kind)
  );
}

export function parseColumnDefinition(tokens: TokenStream): ColumnAttributes {
  if (isAtIndexDefinition(tokens)) {
    throw createUnsupportedError(
      'An index',
      tokens.current.start,
      'Joins and subqueries build the indexes that they need.',
    );
  }
  const column = tokens.parseIdentifier('a column name');
  const isSerial = tokens.isAt('SERIAL');
  const attributes: ColumnAttribute[] = [
    { kind: 'type', ...parseDeclaredType(tokens) },
  ];
  if (isSerial) {
    attributes.push({ kind: 'autoIncrement' });
  }
  for (;;) {
    const attribute = parseColumnConstraint(tokens);
    if (attribute === null) {
      return { column, attributes };
    }
    attributes.push(attribute);
  }
}

function parseColumnConstraint(tokens: TokenStream): ColumnAttribute | null {
  skipConstraintName(tokens);
  if (tokens.accept('NOT', 'NULL')) {
    return { kind: 'required', isRequired: true };
  }
  if (tokens.accept('NULL')) {
    return { kind: 'required', isRequired: false };
  }
  if (tokens.accept('PRIMARY', 'KEY')) {
    return { kind: 'primaryKey' };
  }
  if (tokens.accept('UNIQUE')) {
    return { kind: 'unique' };
  }
  if (tokens.accept('AUTOINCREMENT') || tokens.accept('AUTO_INCREMENT')) {
    return { kind: 'autoIncrement' };
  }
  if (tokens.accept('DEFAULT')) {
    return { kind: 'default', value: parseUnary(tokens) };
  }
  if (tokens.isAt('ON')) {
    throw createUnsupportedError(
      `ON ${tokens.peekAfter().terminal}`,
      tokens.current.start,
    );
  }
  return tokens.isAt('REFERENCES') ? parseReferences(tokens) : null;
}

export function isAtTableConstraint(tokens: TokenStream): boolean {
  return ['CONSTRAINT', 'PRIMARY', 'UNIQUE', 'FOREIGN'].includes(
    tokens.current.terminal,
  );
}

export function parseTableConstraint(tokens: TokenStream): ColumnAttributes {
  skipConstraintName(tokens);
  if (tokens.accept('PRIMARY', 'KEY')) {
    return {
      column: parseKeyColumn(tokens, 'PRIMARY KEY'),
      attributes: [{ kind: 'primaryKey' }],
    };
  }
  if (tokens.accept('UNIQUE')) {
    return {
      column: parseKeyColumn(tokens, 'UNIQUE'),
      attributes: [{ kind: 'unique' }],
    };
  }
  if (tokens.accept('FOREIGN', 'KEY')) {
    return {
      column: parseKeyColumn(tokens, 'FOREIGN KEY'),
      attributes: [parseReferences(tokens)],
    };
  }
  throw tokens.createError('PRIMARY KEY, UNIQUE or FOREIGN KEY');
}

/** A constraint is a property of its column, so it keeps no name. */
function skipConstraintName(tokens: TokenStream): void {
  if (tokens.accept('CONSTRAINT')) {
    tokens.parseIdentifier('a constraint name');
  }
}

function parseKeyColumn(
  tokens: TokenStream,
  constraintName: string,
): Identifier {
  const columns = tokens.parseColumnNames();
  if (columns.length > 1) {
    throw createUnsupportedError(
      `${constraintName} with several columns`,
      columns[1].offset,
    );
  }
  return columns[0];
}

function parseReferences(tokens: TokenStream): ColumnAttribute {
  tokens.expect('REFERENCES');
  const table = tokens.parseIdentifier('a table name');
  const column = tokens.isAt('(') ? parseKeyColumn(tokens, 'REFERENCES') : null;
  while (tokens.isAt('ON', 'DELETE') || tokens.isAt('ON', 'UPDATE')) {
    const offset = tokens.consumeToken().start;
    tokens.consumeToken();
    if (!tokens.accept('RESTRICT') && !tokens.accept('NO', 'ACTION')) {
      tokens.accept('SET');
      throw createUnsupportedError(
        tokens.sql.slice(offset, tokens.current.end),
        offset,
        'A referenced value cannot be deleted or changed.',
      );
    }
  }
  return { kind: 'references', table, column };
}
