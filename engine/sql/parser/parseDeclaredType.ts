import type { ColumnType } from '../../protocol/schema';
import { createUnknownNameError, createUnsupportedError } from '../SqlError';
import type { DeclaredType } from './statementNodes';
import type { TokenStream } from './TokenStream';

const MAX_VARCHAR_LENGTH = 255;
const CURRENCY_SCALE = 2;

const SPELLINGS_BY_TYPE: Record<ColumnType, string[]> = {
  varchar: ['VARCHAR', 'NVARCHAR', 'CHAR', 'NCHAR', 'CHARACTER'],
  text: ['TEXT', 'STRING', 'CLOB', 'MEDIUMTEXT', 'LONGTEXT'],
  int: [
    'INT',
    'INTEGER',
    'TINYINT',
    'SMALLINT',
    'MEDIUMINT',
    'BIGINT',
    'SIGNED',
    'SERIAL',
  ],
  number: ['NUMBER', 'REAL', 'FLOAT', 'DOUBLE', 'DECIMAL', 'NUMERIC'],
  date: ['DATE'],
  datetime: ['DATETIME', 'TIMESTAMP'],
  bool: ['BOOL', 'BOOLEAN'],
  currency: ['CURRENCY', 'MONEY'],
  set: ['SET'],
  enum: ['ENUM'],
  url: ['URL'],
  image: ['IMAGE'],
  fsimage: ['FSIMAGE'],
  range: ['RANGE'],
  email: ['EMAIL'],
  tel: ['TEL'],
  file: ['FILE'],
};

const UNSUPPORTED_SPELLINGS = ['BLOB', 'JSON', 'TIME', 'UUID'];

function parseTypeName(tokens: TokenStream): ColumnType {
  if (tokens.current.kind !== 'word') {
    throw tokens.createError('a type such as TEXT or INTEGER');
  }
  const { value: name, terminal, start: offset } = tokens.consumeToken();
  if (UNSUPPORTED_SPELLINGS.includes(terminal)) {
    throw createUnsupportedError(`The type ${terminal}`, offset);
  }
  const types = Object.keys(SPELLINGS_BY_TYPE) as ColumnType[];
  const type = types.find(candidate =>
    SPELLINGS_BY_TYPE[candidate].includes(terminal),
  );
  if (type === undefined) {
    throw createUnknownNameError(
      'type',
      { name, offset },
      Object.values(SPELLINGS_BY_TYPE).flat(),
    );
  }
  if (terminal === 'DOUBLE') {
    tokens.accept('PRECISION');
  } else if (terminal === 'CHARACTER') {
    tokens.accept('VARYING');
  }
  return type;
}

function parseChoice(tokens: TokenStream): string {
  if (tokens.current.kind !== 'string') {
    throw tokens.createError('a value in single quotes');
  }
  return tokens.consumeToken().value;
}

function parseSignedNumber(tokens: TokenStream): number {
  const sign = tokens.accept('-') ? -1 : 1;
  if (tokens.current.kind !== 'number') {
    throw tokens.createError('a number');
  }
  return sign * Number(tokens.consumeToken().value);
}

/** Parses a type with its arguments, such as `VARCHAR(50)`, `ENUM('a', 'b')` or `RANGE(0, 10, 2)`. */
export function parseDeclaredType(tokens: TokenStream): DeclaredType {
  const isFixedPoint = tokens.isAt('DECIMAL') || tokens.isAt('NUMERIC');
  const type = parseTypeName(tokens);
  if (type === 'enum' || type === 'set') {
    const values = tokens.parseParenthesized(() =>
      tokens.parseList(parseChoice),
    );
    return { type, options: { values } };
  }
  if (!tokens.isAt('(')) {
    return { type, options: {} };
  }
  const numbers = tokens.parseParenthesized(() =>
    tokens.parseList(parseSignedNumber),
  );
  if (type === 'range') {
    const [min, max, step = 1] = numbers;
    return { type, options: { min, max, step } };
  }
  const [size, scale = 0] = numbers.map(Math.trunc);
  if (isFixedPoint) {
    return {
      type: scale === CURRENCY_SCALE ? 'currency' : type,
      options: {},
      scale,
    };
  }
  return {
    type: type === 'varchar' && size > MAX_VARCHAR_LENGTH ? 'text' : type,
    options: {},
  };
}
