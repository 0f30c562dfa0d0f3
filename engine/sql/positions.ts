import { EngineError } from '../protocol/EngineError';
import type { StatementSource } from '../protocol/statements';
import { SqlError } from './SqlError';

export interface TextPosition {
  line: number;
  column: number;
}

/** Returns the position that follows `text` when it starts at `start`. */
export function advancePosition(
  start: TextPosition,
  text: string,
): TextPosition {
  const lines = text.split(/\r\n?|\n/);
  const lastLineLength = lines[lines.length - 1].length;
  return {
    line: start.line + lines.length - 1,
    column: lastLineLength + (lines.length === 1 ? start.column : 1),
  };
}

/** Runs `action` and rethrows its errors with their position in the script of `source`. */
export function runWithErrorPositions<Result>(
  source: StatementSource,
  action: () => Result,
): Result {
  const { sql, statementNumber = 1, line = 1, column = 1 } = source;
  const getPosition = (offset: number) => ({
    statementNumber,
    ...advancePosition({ line, column }, sql.slice(0, offset)),
  });
  try {
    return action();
  } catch (error) {
    if (error instanceof SqlError) {
      throw new EngineError(
        error.code,
        error.message,
        getPosition(error.offset),
      );
    }
    if (error instanceof EngineError) {
      throw new EngineError(error.code, error.message, getPosition(0));
    }
    // The JavaScript runtime throws RangeError at its limits on stack size and string length.
    if (error instanceof RangeError) {
      throw new EngineError(
        'limit_exceeded',
        `The statement or one of its values is too large: ${error.message}.`,
        getPosition(0),
      );
    }
    throw error;
  }
}
