import type { EngineErrorData } from './EngineError';
import type {
  RenderAnalysis,
  RenderAnalysisRequest,
  RenderRequest,
  RenderResult,
  StyleSheetRequest,
  StyleSheetResult,
} from './rendering';
import type {
  Catalog,
  CellValue,
  ColumnType,
  FunctionDefinition,
  JsonValue,
} from './schema';
import type {
  StatementAnalysis,
  StatementOutline,
  StatementParameters,
  StatementResult,
  StatementSource,
} from './statements';

export interface StatementRequest {
  catalog: Catalog;
  statement: StatementSource;
  parameters?: StatementParameters;
}

export interface BrokenScriptsRequest {
  catalog: Catalog;
  changedCatalog: Catalog;
  scripts: string[];
}

/** Why a function cannot be compiled. */
export interface FunctionProblem {
  field: keyof FunctionDefinition;
  message: string;
  /** The line of a syntax error in the body. */
  line?: number;
}

export interface FunctionTestRequest {
  /** `catalog.functions` contains the function, with any unsaved edits. */
  catalog: Catalog;
  functionName: string;
  /** One JavaScript expression per argument. */
  argumentSources: string[];
}

export interface ValidationRequest {
  /** A JavaScript expression of `value`. A currency `value` is in major units. */
  validator: string;
  baseType: ColumnType;
  /** With no values, the job checks only the validator's syntax. */
  values: CellValue[];
  locale: string;
}

/** A value for which the validator did not return `true`. */
export interface ValidationFailure {
  index: number;
  /** The message of the exception, if the validator threw one. */
  errorMessage: string | null;
}

/** The request and the result of each job type. */
export interface JobSignatures {
  outline: { request: { sql: string }; result: StatementOutline[] };
  analyze: { request: StatementRequest; result: StatementAnalysis };
  run: { request: StatementRequest; result: StatementResult };
  /** For each script, the first error that occurs only with `changedCatalog`, or null. */
  findBrokenScripts: {
    request: BrokenScriptsRequest;
    result: (EngineErrorData | null)[];
  };
  checkFunction: {
    request: FunctionDefinition;
    result: FunctionProblem | null;
  };
  testFunction: { request: FunctionTestRequest; result: JsonValue };
  validate: { request: ValidationRequest; result: ValidationFailure[] };
  analyzeRendering: {
    request: RenderAnalysisRequest & { catalog: Catalog };
    result: RenderAnalysis[];
  };
  render: { request: RenderRequest; result: RenderResult };
  rewriteStyleSheet: { request: StyleSheetRequest; result: StyleSheetResult };
}

export type JobType = keyof JobSignatures;

export type JobRequest<Type extends JobType> = JobSignatures[Type]['request'];

export type JobResult<Type extends JobType> = JobSignatures[Type]['result'];

export type Job<Type extends JobType = JobType> = {
  [Name in Type]: { type: Name; request: JobRequest<Name> };
}[Type];

export type JobResponse<Type extends JobType = JobType> =
  { result: JobResult<Type> } | { error: EngineErrorData };
