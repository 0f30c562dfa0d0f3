/** Becomes a `{code, message, details}` response with the HTTP status `status`. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string = code,
    readonly details: object = {},
  ) {
    super(message);
  }
}
