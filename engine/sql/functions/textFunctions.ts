import { formatText } from './formatText';
import type { ScalarFunction } from './ScalarFunction';

const SURROGATE = /[\ud800-\udfff]/;
const MAX_CODE_POINT = 0x10ffff;

/** Counts code points, whereas `text.length` counts UTF-16 code units. */
function countCharacters(text: string): number {
  return SURROGATE.test(text) ? [...text].length : text.length;
}

/** `position` is 1-based, and counts from the end if negative. A negative `length` reads backwards. */
function getSubstring(
  text: string,
  position: number,
  length = Infinity,
): string {
  const anchor = position < 0 ? countCharacters(text) + position : position - 1;
  const start = Math.max(0, Math.min(anchor, anchor + length));
  const end = Math.max(0, anchor, anchor + length);
  return SURROGATE.test(text)
    ? [...text].slice(start, end).join('')
    : text.slice(start, end);
}

function findPosition(text: string, searchText: string): number {
  const index = text.indexOf(searchText);
  return index === -1 ? 0 : countCharacters(text.slice(0, index)) + 1;
}

function toCharacter(codePoint: number): string {
  return codePoint >= 0 && codePoint <= MAX_CODE_POINT
    ? String.fromCodePoint(codePoint)
    : '\ufffd';
}

function defineTrim(side: 'start' | 'end' | 'both'): ScalarFunction {
  const trimText = (text: string, trimmedCharacters = ' '): string => {
    const characters = [...text];
    let start = 0;
    let end = characters.length;
    while (
      side !== 'end' &&
      start < end &&
      trimmedCharacters.includes(characters[start])
    ) {
      start++;
    }
    while (
      side !== 'start' &&
      start < end &&
      trimmedCharacters.includes(characters[end - 1])
    ) {
      end--;
    }
    return characters.slice(start, end).join('');
  };
  return {
    parameters: ['text'],
    argumentCount: [1, 2],
    resultType: 'text',
    apply: trimText,
  };
}

const LENGTH: ScalarFunction = {
  parameters: ['text'],
  resultType: 'int',
  apply: countCharacters,
};

const SUBSTRING: ScalarFunction = {
  parameters: ['text', 'int'],
  argumentCount: [2, 3],
  resultType: 'text',
  apply: getSubstring,
};

const FORMAT: ScalarFunction = {
  parameters: ['format', 'formatArgument'],
  argumentCount: [1, Infinity],
  resultType: 'text',
  acceptsNull: true,
  apply: formatText,
};

export const TEXT_FUNCTIONS: Record<string, ScalarFunction> = {
  LENGTH,
  CHAR_LENGTH: LENGTH,
  LOWER: {
    parameters: ['text'],
    resultType: 'text',
    apply: (text: string) => text.toLowerCase(),
  },
  UPPER: {
    parameters: ['text'],
    resultType: 'text',
    apply: (text: string) => text.toUpperCase(),
  },
  TRIM: defineTrim('both'),
  LTRIM: defineTrim('start'),
  RTRIM: defineTrim('end'),
  SUBSTR: SUBSTRING,
  SUBSTRING,
  LEFT: {
    parameters: ['text', 'int'],
    resultType: 'text',
    apply: (text: string, length: number) => getSubstring(text, 1, length),
  },
  RIGHT: {
    parameters: ['text', 'int'],
    resultType: 'text',
    apply: (text: string, length: number) =>
      length > 0 ? getSubstring(text, -length) : '',
  },
  INSTR: {
    parameters: ['text', 'text'],
    resultType: 'int',
    apply: findPosition,
  },
  REPLACE: {
    parameters: ['text', 'text', 'text'],
    resultType: 'text',
    apply: (text: string, searchText: string, replacement: string) =>
      searchText === '' ? text : text.split(searchText).join(replacement),
  },
  CONCAT: {
    parameters: ['text'],
    argumentCount: [1, Infinity],
    resultType: 'text',
    acceptsNull: true,
    apply: (...parts: (string | null)[]) => parts.join(''),
  },
  CONCAT_WS: {
    parameters: ['text'],
    argumentCount: [2, Infinity],
    resultType: 'text',
    acceptsNull: true,
    apply: (separator: string | null, ...parts: (string | null)[]) =>
      separator === null
        ? null
        : parts.filter(part => part !== null).join(separator),
  },
  CHAR: {
    parameters: ['int'],
    argumentCount: [1, Infinity],
    resultType: 'text',
    apply: (...codePoints: number[]) => codePoints.map(toCharacter).join(''),
  },
  UNICODE: {
    parameters: ['text'],
    resultType: 'int',
    apply: (text: string) => text.codePointAt(0) ?? null,
  },
  FORMAT,
  PRINTF: FORMAT,
};
