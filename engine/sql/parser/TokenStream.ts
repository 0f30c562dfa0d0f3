import type { ProgressCounter } from '../ExecutionMonitor';
import { readToken, type Token } from '../lexer/readToken';
import { createUnsupportedError, SqlError, validateDepth } from '../SqlError';
import {
  CONTINUATION_WORDS,
  RESERVED_WORDS,
  UNSUPPORTED_FEATURES,
} from './keywords';
import type { Identifier } from './statementNodes';

/** The parser's cursor in one statement. It reads tokens on demand, so later text is never lexed. */
export class TokenStream {
  current: Token;
  /** The offset after the last consumed token. */
  consumedEnd = 0;
  positionalParameterCount = 0;
  /** True in the arguments of a JavaScript call, where strings take backslash escapes. */
  isInJavaScriptCall = false;
  private depth = 0;

  constructor(
    readonly sql: string,
    private readonly progress: ProgressCounter,
  ) {
    this.current = readToken(sql, 0);
  }

  /** Consumes all text before `offset`. */
  skipTo(offset: number): void {
    this.progress.countStep();
    this.consumedEnd = offset;
    this.current = readToken(this.sql, offset);
  }

  consumeToken(): Token {
    const token = this.current;
    this.skipTo(token.end);
    return token;
  }

  peekAfter(token: Token = this.current): Token {
    return readToken(this.sql, token.end);
  }

  /** Returns whether the next tokens are the keywords or symbols `terminals`, in order. */
  isAt(...terminals: string[]): boolean {
    let token: Token | null = null;
    for (const terminal of terminals) {
      token = token === null ? this.current : this.peekAfter(token);
      if (token.terminal !== terminal) {
        return false;
      }
    }
    return true;
  }

  /** Consumes the sequence `terminals` if it is next, and returns whether it was. */
  accept(...terminals: string[]): boolean {
    const isMatch = this.isAt(...terminals);
    if (isMatch) {
      terminals.forEach(() => this.consumeToken());
    }
    return isMatch;
  }

  /** Consumes the sequence `terminals`, or throws at the first token that differs. */
  expect(...terminals: string[]): void {
    for (const terminal of terminals) {
      if (!this.accept(terminal)) {
        throw this.createError(
          /\w/.test(terminal) ? terminal : `"${terminal}"`,
        );
      }
    }
  }

  isAtIdentifier(): boolean {
    const { kind, terminal } = this.current;
    return (
      kind === 'quotedName' ||
      (kind === 'word' && !RESERVED_WORDS.has(terminal))
    );
  }

  parseIdentifier(description: string): Identifier {
    const { kind, value, start } = this.current;
    if (!this.isAtIdentifier()) {
      const advice =
        kind === 'word' ? 'A keyword is a name only in double quotes.' : '';
      throw this.createError(description, advice);
    }
    this.consumeToken();
    return { name: value, offset: start };
  }

  parseAlias(): string | null {
    if (this.accept('AS')) {
      return this.current.kind === 'string'
        ? this.consumeToken().value
        : this.parseIdentifier('a name').name;
    }
    const isAlias =
      this.isAtIdentifier() && !CONTINUATION_WORDS.has(this.current.terminal);
    return isAlias ? this.consumeToken().value : null;
  }

  /** Parses one or more comma-separated items. */
  parseList<Item>(parseItem: (tokens: TokenStream) => Item): Item[] {
    const items = [parseItem(this)];
    while (this.accept(',')) {
      items.push(parseItem(this));
    }
    return items;
  }

  parseParenthesized<Node>(parseContent: (tokens: TokenStream) => Node): Node {
    this.expect('(');
    const content = parseContent(this);
    this.expect(')');
    return content;
  }

  parseColumnNames(): Identifier[] {
    return this.parseParenthesized(() =>
      this.parseList(() => this.parseIdentifier('a column name')),
    );
  }

  /** Parses a recursive construct, enforcing the depth limit. */
  parseNested<Node>(parseNode: (tokens: TokenStream) => Node): Node {
    validateDepth(this.depth++, this.current.start);
    const node = parseNode(this);
    this.depth--;
    return node;
  }

  /** Returns the error for finding the current token where the grammar requires `expected`. */
  createError(expected: string, advice = ''): SqlError {
    const { kind, value, terminal, start, end } = this.current;
    if (kind === 'invalid') {
      return new SqlError('syntax_error', value, start);
    }
    const unsupported = UNSUPPORTED_FEATURES.get(terminal);
    if (unsupported) {
      const [feature, alternative] = unsupported;
      return createUnsupportedError(feature, start, alternative);
    }
    const excerpt = [...this.sql.slice(start, end)].slice(0, 40).join('');
    const found = kind === 'end' ? 'the end of the statement' : `"${excerpt}"`;
    const message =
      `Expected ${expected} but found ${found}. ${advice}`.trimEnd();
    return new SqlError('syntax_error', message, start);
  }
}
