export type TokenKind =
  | 'word'
  | 'quotedName'
  | 'string'
  | 'number'
  | 'parameter'
  | 'symbol'
  | 'invalid'
  | 'end';

export interface Token {
  kind: TokenKind;
  /** The text without quotes. For an `invalid` token, the error message. */
  value: string;
  /** What the grammar matches: a word in upper case or a symbol. Empty for other kinds. */
  terminal: string;
  start: number;
  end: number;
}

const WHITESPACE_OR_COMMENT = /\s+|--[^\r\n]*|\/\*[^]*?\*\//y;
const WORD = /[\p{L}_][\p{L}\p{M}\p{N}_$]*/uy;
const NUMBER = /0x[\da-f]+|(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/iy;
const PARAMETER = /\?\d*|[:@$][\p{L}\p{M}\p{N}_]+/uy;
const SYMBOL =
  /[!=]==?|<>|<=|>=|<<|>>|=>|->|::|&&|\.{3}|\|\||[-+*/%=<>(),.;&|~![\]{]/y;
const BRACKETED_NAME = /\[[\p{L}_][\p{L}\p{N}_ ]*\]/uy;
const OPERAND_END = /[\p{L}\p{N}_)\]"']/u;
const TYPOGRAPHIC_QUOTE = /[‘’‚‛“”„‟«»‹›´′″]/;

function matchAt(pattern: RegExp, sql: string, offset: number): string | null {
  pattern.lastIndex = offset;
  return pattern.test(sql) ? sql.slice(offset, pattern.lastIndex) : null;
}

/** `[unit price]` is a name, whereas `tags[index]` and `['a', 'b']` are JavaScript. */
function matchBracketedName(sql: string, offset: number): string | null {
  const canBeName =
    sql[offset] === '[' && !OPERAND_END.test(sql.charAt(offset - 1));
  return canBeName ? matchAt(BRACKETED_NAME, sql, offset) : null;
}

function skipWhitespaceAndComments(sql: string, offset: number): number {
  let end = offset;
  WHITESPACE_OR_COMMENT.lastIndex = offset;
  while (WHITESPACE_OR_COMMENT.test(sql)) {
    end = WHITESPACE_OR_COMMENT.lastIndex;
  }
  return end;
}

function createToken(
  kind: TokenKind,
  value: string,
  start: number,
  length = value.length,
): Token {
  const terminal =
    kind === 'word' || kind === 'symbol' ? value.toUpperCase() : '';
  return { kind, value, terminal, start, end: start + length };
}

/** Reads a string or quoted name, in which a doubled quote stands for one quote. */
function readQuotedToken(sql: string, start: number): Token {
  const quote = sql[start];
  let closingIndex = sql.indexOf(quote, start + 1);
  while (closingIndex !== -1 && sql[closingIndex + 1] === quote) {
    closingIndex = sql.indexOf(quote, closingIndex + 2);
  }
  if (closingIndex === -1) {
    const [line] = sql.slice(start).split('\n', 1);
    const substitute = TYPOGRAPHIC_QUOTE.exec(line);
    const advice =
      substitute === null
        ? ''
        : ` The typographic quote ${substitute[0]} does not replace it.`;
    return createToken(
      'invalid',
      `The closing ${quote} is missing.${advice}`,
      start,
      1,
    );
  }
  const value = sql
    .slice(start + 1, closingIndex)
    .replaceAll(quote + quote, quote);
  const kind = quote === "'" ? 'string' : 'quotedName';
  return createToken(kind, value, start, closingIndex + 1 - start);
}

function readInvalidCharacter(sql: string, start: number): Token {
  const codePoint = sql.codePointAt(start) ?? 0;
  const character = String.fromCodePoint(codePoint);
  const code = `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
  const label = /\p{C}/u.test(character) ? code : `${character} (${code})`;
  const message = TYPOGRAPHIC_QUOTE.test(character)
    ? `Unexpected typographic quote ${label}. Use ' around text and " around names.`
    : `Unexpected character ${label}.`;
  return createToken('invalid', message, start, character.length);
}

/**
 * Returns the first token at or after `offset`. A lexical error is an `invalid` token and not an
 * exception, because the parser can look ahead into text that turns out to be JavaScript.
 */
export function readToken(sql: string, offset: number): Token {
  const start = skipWhitespaceAndComments(sql, offset);
  if (start >= sql.length) {
    return createToken('end', '', offset);
  }
  if ('\'"`'.includes(sql[start])) {
    return readQuotedToken(sql, start);
  }
  if (sql.startsWith('/*', start)) {
    return createToken('invalid', 'The closing */ is missing.', start, 2);
  }
  const word = matchAt(WORD, sql, start);
  if (word !== null) {
    return createToken('word', word, start);
  }
  const number = matchAt(NUMBER, sql, start);
  if (number !== null) {
    const suffix = matchAt(WORD, sql, start + number.length);
    return suffix === null
      ? createToken('number', number, start)
      : createToken(
          'invalid',
          `"${number}${suffix}" is not a number.`,
          start,
          number.length,
        );
  }
  const bracketedName = matchBracketedName(sql, start);
  if (bracketedName !== null) {
    return createToken(
      'quotedName',
      bracketedName.slice(1, -1),
      start,
      bracketedName.length,
    );
  }
  const symbol = matchAt(SYMBOL, sql, start);
  if (symbol !== null) {
    return createToken('symbol', symbol, start);
  }
  const parameter = matchAt(PARAMETER, sql, start);
  return parameter === null
    ? readInvalidCharacter(sql, start)
    : createToken('parameter', parameter, start);
}
