import { z } from 'zod';

const fieldErrorsSchema = z.record(z.string(), z.array(z.string())).catch({});

/** A failed API call. Without a response, `status` is 0 and `code` is `network_error`, `timeout` or `cancelled`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(
    status: number,
    code: string,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** Returns one `[fieldName, message]` pair for each field that the server rejected. */
  getFieldErrors(): [string, string][] {
    return Object.entries(fieldErrorsSchema.parse(this.details.fields)).map(
      ([fieldName, messages]) => [fieldName, messages.join(' ')],
    );
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when no answer came from the server, so the request may or may not have been applied. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

/** Returns the error that the server would send for an object that the app knows to be gone. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'The object does not exist.');
}
