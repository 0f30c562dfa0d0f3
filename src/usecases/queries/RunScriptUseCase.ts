import type { StatementOutline } from '../../../engine/protocol/statements';
import { selectIsOffline } from '../../store/connectionStore';
import type { SessionServices } from '../../sync/createSessionServices';
import { invalidateRows } from '../../sync/invalidateRows';
import { applySchemaChange } from './ApplySchemaChangeUseCase';
import { commitRowChanges } from './CommitRowChangesUseCase';
import type { DatabaseEngine } from './DatabaseEngine';
import {
  ScriptRefusal,
  type CompletedStatement,
  type ScriptFailure,
  type ScriptProgress,
  type ScriptReport,
  type StatementOutcome,
  type WriteProgress,
} from './ScriptReport';

const SCHEMA_STATEMENT_KINDS = ['createTable', 'alterTable', 'dropTable'];

export interface ScriptRequest {
  sql: string;
  /** Allows more than one statement. */
  isScript: boolean;
  canEdit: boolean;
  signal: AbortSignal;
  /** Asks the user about the destructive statements, before any statement runs. */
  confirmStatements: (statements: StatementOutline[]) => Promise<boolean>;
  onProgress: (progress: ScriptProgress) => void;
}

function isWriteStatement({ kind }: StatementOutline): boolean {
  return kind !== 'select' && kind !== 'invalid';
}

/**
 * Runs the statements of `request.sql` in order, each committed before the next, and stops at the
 * first error. Resolves to null if the user declines the confirmation, and never rejects.
 */
export async function runScript(
  services: SessionServices,
  engine: DatabaseEngine,
  request: ScriptRequest,
): Promise<ScriptReport | null> {
  const completedStatements: CompletedStatement[] = [];
  let failure: ScriptFailure | null = null;
  let progress: ScriptProgress = {
    statementCount: 0,
    hasWrites: false,
    statement: null,
    write: null,
  };
  const updateProgress = (update: Partial<ScriptProgress>) => {
    progress = { ...progress, ...update };
    request.onProgress(progress);
  };

  let statements: StatementOutline[] = [];
  try {
    statements = await outlineStatements(engine, request);
    const destructiveStatements = statements.filter(
      ({ isDestructive }) => isDestructive,
    );
    // This refusal replaces the confirmation, so it holds even if the connection returns.
    const initialRefusal = findWriteRefusal(services, request);
    const needsConfirmation =
      destructiveStatements.length > 0 && !initialRefusal;
    if (
      needsConfirmation &&
      !(await request.confirmStatements(destructiveStatements))
    ) {
      return null;
    }
    updateProgress({
      statementCount: statements.length,
      hasWrites: statements.some(isWriteStatement),
    });
    for (const statement of statements) {
      updateProgress({ statement, write: null });
      const refusal = initialRefusal ?? findWriteRefusal(services, request);
      if (refusal && isWriteStatement(statement)) {
        throw refusal;
      }
      const outcome = await runStatement(
        services,
        engine,
        request,
        statement,
        write => updateProgress({ write }),
      );
      completedStatements.push({ statement, outcome });
    }
  } catch (error) {
    failure = { ...progress, error };
  }

  if (progress.hasWrites) {
    invalidateRows(services.resources, engine.databaseId);
  }
  return { statementCount: statements.length, completedStatements, failure };
}

async function outlineStatements(
  engine: DatabaseEngine,
  { sql, isScript, signal }: ScriptRequest,
): Promise<StatementOutline[]> {
  const statements = await engine.runJob(
    { type: 'outline', request: { sql } },
    { signal },
  );
  if (statements.length === 0) {
    throw new ScriptRefusal('empty');
  }
  if (statements.length > 1 && !isScript) {
    throw new ScriptRefusal('multipleStatements');
  }
  return statements;
}

function findWriteRefusal(
  { connectionStore }: SessionServices,
  { canEdit }: ScriptRequest,
): ScriptRefusal | null {
  if (!canEdit) {
    return new ScriptRefusal('readOnly');
  }
  return selectIsOffline(connectionStore.getState())
    ? new ScriptRefusal('offline')
    : null;
}

async function runStatement(
  services: SessionServices,
  engine: DatabaseEngine,
  request: ScriptRequest,
  statement: StatementOutline,
  onProgress: (progress: WriteProgress) => void,
): Promise<StatementOutcome> {
  const { signal } = request;
  const catalog = await engine.loadCatalog({
    refresh: SCHEMA_STATEMENT_KINDS.includes(statement.kind),
  });
  const computation = await engine.computeStatement(catalog, statement, signal);
  const { result, isCached } = computation;

  if (result.type === 'rows') {
    const { columns, rows } = result;
    return { type: 'rows', resultSet: { columns, rows }, isCached };
  }
  // User code has run in the sandbox, so its result may do no more than the statement's text says.
  if (!isWriteStatement(statement)) {
    throw new ScriptRefusal('readOnly');
  }
  if (isCached) {
    throw new ScriptRefusal('offline');
  }
  if (result.type === 'schemaChange') {
    await applySchemaChange(services, engine.databaseId, result.change);
    return { type: 'schemaChange', operation: result.change.operation };
  }
  const { committedRowCount, operationId } = await commitRowChanges(
    services.api,
    engine,
    { statement, computation, signal, onProgress },
  );
  return {
    type: 'rowChanges',
    affectedRowCount: committedRowCount,
    operationId,
  };
}
