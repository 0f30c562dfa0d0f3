import { createUnsupportedError } from '../SqlError';
import {
  isAtTableConstraint,
  parseColumnDefinition,
  parseTableConstraint,
} from './parseColumnDefinition';
import { parseDeclaredType } from './parseDeclaredType';
import { parseUnary } from './parseExpression';
import type {
  AlterAction,
  AlterTableStatement,
  ColumnAttribute,
  ColumnAttributes,
  CreateTableStatement,
  DropTableStatement,
} from './statementNodes';
import type { TokenStream } from './TokenStream';

const ADVICE_BY_UNSUPPORTED_OBJECT = new Map([
  ['INDEX', 'Joins and subqueries build the indexes that they need.'],
  ['UNIQUE INDEX', 'Use ALTER TABLE ... ADD UNIQUE (column).'],
  ['VIEW', 'Use a saved query or WITH.'],
  ['TEMP', 'Use WITH.'],
  ['TEMPORARY', 'Use WITH.'],
  ['FUNCTION', 'Manage custom functions in the Queries tab.'],
  ['TRIGGER', ''],
  ['VIRTUAL TABLE', ''],
  ['DATABASE', ''],
  ['SCHEMA', ''],
]);

/** Consumes `verb TABLE`, and names any other kind of object as unsupported. */
function expectTableCommand(tokens: TokenStream, verb: string): void {
  const offset = tokens.current.start;
  tokens.expect(verb);
  for (const [object, advice] of ADVICE_BY_UNSUPPORTED_OBJECT) {
    if (tokens.isAt(...object.split(' '))) {
      throw createUnsupportedError(`${verb} ${object}`, offset, advice);
    }
  }
  tokens.expect('TABLE');
}

export function parseCreateTable(tokens: TokenStream): CreateTableStatement {
  expectTableCommand(tokens, 'CREATE');
  const ifNotExists = tokens.accept('IF', 'NOT', 'EXISTS');
  const table = tokens.parseIdentifier('a table name');
  if (tokens.isAt('AS')) {
    throw createUnsupportedError(
      'CREATE TABLE ... AS SELECT',
      tokens.current.start,
      'Create the table, then use INSERT INTO ... SELECT.',
    );
  }
  const columns: ColumnAttributes[] = [];
  const constraints: ColumnAttributes[] = [];
  tokens.expect('(');
  do {
    if (isAtTableConstraint(tokens)) {
      constraints.push(parseTableConstraint(tokens));
    } else {
      columns.push(parseColumnDefinition(tokens));
    }
  } while (tokens.accept(','));
  tokens.expect(')');
  if (tokens.isAt('WITHOUT', 'ROWID') || tokens.isAt('STRICT')) {
    throw createUnsupportedError(
      tokens.isAt('STRICT') ? 'STRICT' : 'WITHOUT ROWID',
      tokens.current.start,
    );
  }
  return { kind: 'createTable', table, ifNotExists, columns, constraints };
}

export function parseDropTable(tokens: TokenStream): DropTableStatement {
  expectTableCommand(tokens, 'DROP');
  const ifExists = tokens.accept('IF', 'EXISTS');
  return {
    kind: 'dropTable',
    table: tokens.parseIdentifier('a table name'),
    ifExists,
  };
}

export function parseAlterTable(tokens: TokenStream): AlterTableStatement {
  expectTableCommand(tokens, 'ALTER');
  const ifExists = tokens.accept('IF', 'EXISTS');
  const table = tokens.parseIdentifier('a table name');
  return {
    kind: 'alterTable',
    table,
    ifExists,
    actions: tokens.parseList(parseAlterAction),
  };
}

function parseAlterAction(tokens: TokenStream): AlterAction {
  if (tokens.accept('RENAME', 'TO')) {
    return {
      kind: 'renameTable',
      newName: tokens.parseIdentifier('a table name'),
    };
  }
  const verb = ['ADD', 'DROP', 'RENAME', 'ALTER'].find(keyword =>
    tokens.accept(keyword),
  );
  if (verb === undefined) {
    throw tokens.createError('ADD, DROP, RENAME or ALTER');
  }
  if (verb === 'ADD' && isAtTableConstraint(tokens)) {
    return { kind: 'alterColumn', ...parseTableConstraint(tokens) };
  }
  tokens.accept('COLUMN');
  if (verb === 'ADD') {
    const ifNotExists = tokens.accept('IF', 'NOT', 'EXISTS');
    return { kind: 'addColumn', ifNotExists, ...parseColumnDefinition(tokens) };
  }
  if (verb === 'DROP') {
    const ifExists = tokens.accept('IF', 'EXISTS');
    return {
      kind: 'dropColumn',
      ifExists,
      column: tokens.parseIdentifier('a column name'),
    };
  }
  const column = tokens.parseIdentifier('a column name');
  if (verb === 'RENAME') {
    tokens.expect('TO');
    return {
      kind: 'renameColumn',
      column,
      newName: tokens.parseIdentifier('a column name'),
    };
  }
  return {
    kind: 'alterColumn',
    column,
    attributes: [parseAlteredAttribute(tokens)],
  };
}

function parseAlteredAttribute(tokens: TokenStream): ColumnAttribute {
  if (tokens.accept('TYPE') || tokens.accept('SET', 'DATA', 'TYPE')) {
    return { kind: 'type', ...parseDeclaredType(tokens) };
  }
  if (tokens.accept('SET', 'NOT', 'NULL')) {
    return { kind: 'required', isRequired: true };
  }
  if (tokens.accept('DROP', 'NOT', 'NULL')) {
    return { kind: 'required', isRequired: false };
  }
  if (tokens.accept('SET', 'DEFAULT')) {
    return { kind: 'default', value: parseUnary(tokens) };
  }
  if (tokens.accept('DROP', 'DEFAULT')) {
    return { kind: 'default', value: null };
  }
  throw tokens.createError(
    'TYPE, SET DEFAULT, DROP DEFAULT, SET NOT NULL or DROP NOT NULL',
  );
}
