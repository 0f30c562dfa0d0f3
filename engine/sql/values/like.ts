import { SqlError } from '../SqlError';

const REGULAR_EXPRESSION_SYNTAX = /[\\^$.*+?()[\]{}|/]/;

/** Returns the regular expression source of each part of `pattern` between `%` wildcards. */
function splitPattern(pattern: string, escape: string | undefined): string[] {
  const segments = [''];
  let isEscaped = false;
  for (const character of pattern) {
    if (!isEscaped && character === escape) {
      isEscaped = true;
    } else if (!isEscaped && character === '%') {
      segments.push('');
    } else {
      const isWildcard = !isEscaped && character === '_';
      segments[segments.length - 1] += isWildcard
        ? '.'
        : character.replace(REGULAR_EXPRESSION_SYNTAX, '\\$&');
      isEscaped = false;
    }
  }
  return segments;
}

/**
 * Returns a case-insensitive test for a LIKE pattern. It finds each segment in turn, because one
 * regular expression with several `.*` can take exponential time.
 */
export function createLikeMatcher(
  pattern: string,
  escape?: string,
): (text: string) => boolean {
  if (escape !== undefined && [...escape].length !== 1) {
    throw new SqlError('invalid_value', 'ESCAPE takes a single character.');
  }
  const segments = splitPattern(pattern, escape);
  segments[0] = `^${segments[0]}`;
  segments[segments.length - 1] += '$';
  const expressions = segments
    .filter(segment => !['', '^', '$'].includes(segment))
    .map(segment => new RegExp(segment, 'gisu'));

  return text => {
    let offset = 0;
    for (const expression of expressions) {
      expression.lastIndex = offset;
      if (!expression.test(text)) {
        return false;
      }
      offset = expression.lastIndex;
    }
    return true;
  };
}
