import type {
  ResultSet,
  SchemaChange,
  StatementOutline,
} from '../../../engine/protocol/statements';

/** How far a write statement has got. */
export interface WriteProgress {
  /** Shared by the statement's batches, so that one undo reverts them all. */
  operationId: string;
  committedRowCount: number;
  /** The rows of a batch that has been sent and not answered. */
  unconfirmedRowCount: number;
  totalRowCount: number;
}

export type StatementOutcome =
  | { type: 'rows'; resultSet: ResultSet; isCached: boolean }
  | { type: 'rowChanges'; affectedRowCount: number; operationId: string }
  | { type: 'schemaChange'; operation: SchemaChange['operation'] };

export interface CompletedStatement {
  statement: StatementOutline;
  outcome: StatementOutcome;
}

export interface ScriptProgress {
  statementCount: number;
  /** True if any statement of the script writes. */
  hasWrites: boolean;
  /** The statement that is running, or null before the first. */
  statement: StatementOutline | null;
  write: WriteProgress | null;
}

export interface ScriptFailure extends ScriptProgress {
  error: unknown;
}

export interface ScriptReport {
  statementCount: number;
  completedStatements: CompletedStatement[];
  failure: ScriptFailure | null;
}

/** The app itself declined to run a script or a statement. */
export class ScriptRefusal extends Error {
  constructor(
    readonly reason: 'empty' | 'multipleStatements' | 'readOnly' | 'offline',
  ) {
    super(`The script was refused with the reason ${reason}.`);
    this.name = 'ScriptRefusal';
  }
}
