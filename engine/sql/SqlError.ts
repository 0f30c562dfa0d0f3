import type { EngineErrorCode } from '../protocol/EngineError';
import { MAX_EXPRESSION_DEPTH } from './limits';
import { findNearestName } from './names';

/** An error at a character offset of one statement. The public API converts it to an EngineError. */
export class SqlError extends Error {
  readonly code: EngineErrorCode;
  readonly offset: number;

  constructor(code: EngineErrorCode, message: string, offset = 0) {
    super(message);
    this.code = code;
    this.offset = offset;
  }
}

/** Returns `error` at `offset` if it is a SqlError without an offset, and unchanged otherwise. */
export function locateError(error: unknown, offset: number): unknown {
  return error instanceof SqlError && error.offset === 0
    ? new SqlError(error.code, error.message, offset)
    : error;
}

export function createUnsupportedError(
  feature: string,
  offset: number,
  advice = '',
): SqlError {
  const message = `${feature} is not supported. ${advice}`.trimEnd();
  return new SqlError('unsupported_syntax', message, offset);
}

/** Returns an error for the unknown `name` that suggests the nearest of `candidates`. */
export function createUnknownNameError(
  subject: string,
  { name, offset }: { name: string; offset: number },
  candidates: string[],
): SqlError {
  const nearestName = findNearestName(name, candidates);
  const advice = nearestName === null ? '' : `Did you mean "${nearestName}"?`;
  const message = `Unknown ${subject} "${name}". ${advice}`.trimEnd();
  return new SqlError('unknown_name', message, offset);
}

export function validateDepth(depth: number, offset: number): void {
  if (depth > MAX_EXPRESSION_DEPTH) {
    throw new SqlError(
      'limit_exceeded',
      `The expression exceeds the depth limit of ${MAX_EXPRESSION_DEPTH}.`,
      offset,
    );
  }
}
