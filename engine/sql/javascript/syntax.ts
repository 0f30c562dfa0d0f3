import * as acorn from 'acorn';
import type { JavaScriptReference } from '../parser/expressionNodes';

export const ECMA_VERSION = 2022;

const { name, dot, questionDot, colon, comma, braceL } = acorn.tokTypes;

/** Returns the message and offset of an error that acorn threw, and rethrows any other error. */
export function describeSyntaxError(error: unknown): {
  message: string;
  offset: number;
} {
  if (!(error instanceof SyntaxError && 'pos' in error)) {
    throw error;
  }
  return {
    message: error.message.replace(/ \(\d+:\d+\)$/, ''),
    offset: Number(error.pos),
  };
}

/**
 * Returns every identifier in `code` that is not a property name. Local variables are included:
 * their declarations shadow whatever the caller binds to the same name.
 */
export function findReferences(code: string): JavaScriptReference[] {
  const tokens = [...acorn.tokenizer(code, { ecmaVersion: ECMA_VERSION })];
  const getText = (index: number) =>
    code.slice(tokens[index].start, tokens[index].end);
  const hasType = (index: number, ...types: acorn.TokenType[]) =>
    types.includes(tokens[index]?.type);

  return tokens.flatMap((token, index) => {
    const isMemberName = hasType(index - 1, dot, questionDot);
    const isObjectKey =
      hasType(index - 1, braceL, comma) && hasType(index + 1, colon);
    if (token.type !== name || isMemberName || isObjectKey) {
      return [];
    }
    return {
      name: getText(index),
      property: hasType(index + 1, dot) ? getText(index + 2) : null,
    };
  });
}
