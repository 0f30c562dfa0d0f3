export type EngineErrorCode =
  | 'syntax_error'
  | 'unsupported_syntax'
  | 'unknown_name'
  | 'invalid_statement'
  | 'invalid_value'
  | 'function_error'
  | 'function_timeout'
  | 'statement_timeout'
  | 'limit_exceeded'
  | 'table_not_loaded'
  | 'template_error'
  | 'css_error'
  | 'script_error'
  | 'cancelled'
  | 'sandbox_failure';

/** A 1-based position in the user's source text. */
export interface ErrorPosition {
  statementNumber?: number;
  line?: number;
  column?: number;
}

export interface EngineErrorData extends ErrorPosition {
  code: EngineErrorCode;
  message: string;
}

/** An error in the user's SQL, template or JavaScript. Its message is displayed to the user. */
export class EngineError extends Error {
  readonly code: EngineErrorCode;
  readonly position: ErrorPosition;

  constructor(
    code: EngineErrorCode,
    message: string,
    position: ErrorPosition = {},
  ) {
    super(message);
    this.code = code;
    this.position = position;
  }

  toJSON(): EngineErrorData {
    return { code: this.code, message: this.message, ...this.position };
  }
}
