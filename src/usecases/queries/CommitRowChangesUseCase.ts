import { v4 as createUuid } from 'uuid';
import { EngineError } from '../../../engine/protocol/EngineError';
import type { TableSnapshot } from '../../../engine/protocol/schema';
import type {
  RowChange,
  StatementSource,
} from '../../../engine/protocol/statements';
import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode, isConnectionError } from '../../api/ApiError';
import { sendBatch } from '../../api/rowsApi';
import { MAX_BATCH_SIZE } from '../../config';
import type { Computation, DatabaseEngine } from './DatabaseEngine';
import type { WriteProgress } from './ScriptReport';

/** How often in a row one batch may meet a concurrent write before the statement fails. */
const MAX_CONFLICT_COUNT = 10;

type IdentifiedChange = RowChange & { rowId: string };

export interface CommitRequest {
  statement: StatementSource;
  computation: Computation;
  signal: AbortSignal;
  onProgress: (progress: WriteProgress) => void;
}

/**
 * Saves the changes of a write statement in atomic batches. When another device has changed one of
 * the rows, the uncommitted rows are computed again from their current values.
 */
export async function commitRowChanges(
  api: ApiClient,
  engine: DatabaseEngine,
  request: CommitRequest,
): Promise<WriteProgress> {
  const { statement, signal, onProgress } = request;
  const operationId = createUuid();
  const committedRowIds = new Set<string>();
  let { computation } = request;
  let pendingChanges = listChanges(computation);
  let conflictCount = 0;

  const getProgress = (unconfirmedRowCount: number): WriteProgress => ({
    operationId,
    committedRowCount: committedRowIds.size,
    unconfirmedRowCount,
    totalRowCount: committedRowIds.size + pendingChanges.length,
  });

  while (pendingChanges.length > 0) {
    // A batch in flight is never aborted, since only its response says whether it was applied.
    if (signal.aborted) {
      throw new EngineError('cancelled', 'The statement was cancelled.');
    }
    const changes = pendingChanges.slice(0, MAX_BATCH_SIZE);
    onProgress(getProgress(changes.length));
    try {
      await sendBatch(api, engine.databaseId, {
        operationId,
        source: 'sql',
        changes,
      });
      changes.forEach(({ rowId }) => committedRowIds.add(rowId));
      pendingChanges = pendingChanges.slice(changes.length);
      conflictCount = 0;
      onProgress(getProgress(0));
    } catch (error) {
      if (!isConnectionError(error)) {
        onProgress(getProgress(0));
      }
      conflictCount++;
      if (
        !hasErrorCode(error, 'row_conflict') ||
        conflictCount === MAX_CONFLICT_COUNT
      ) {
        throw error;
      }
      const pendingRowIds = new Set(pendingChanges.map(({ rowId }) => rowId));
      computation = await recomputeStatement(
        engine,
        { statement, computation, signal },
        committedRowIds,
      );
      pendingChanges = listChanges(computation).filter(({ rowId }) =>
        pendingRowIds.has(rowId),
      );
    }
  }
  return getProgress(0);
}

function listChanges({ result, catalog }: Computation): IdentifiedChange[] {
  const changes = result.type === 'rowChanges' ? result.changes : [];
  const table = catalog.tables.find(({ id }) => id === changes[0]?.tableId);
  return changes.map(change => ({
    ...change,
    rowId: change.operation === 'insert' ? createUuid() : change.rowId,
    tableVersion: table?.version,
  }));
}

/** Runs the statement again on the current rows. It does not see its own committed changes. */
async function recomputeStatement(
  engine: DatabaseEngine,
  { statement, computation, signal }: Omit<CommitRequest, 'onProgress'>,
  committedRowIds: Set<string>,
): Promise<Computation> {
  const { catalog, tables: previousTables } = computation;
  const tableIds = previousTables.map(({ tableId }) => tableId);
  const current = await engine.loadTables(catalog, tableIds, signal);
  const tables = current.tables.map((table, index) =>
    revertRows(table, previousTables[index], committedRowIds),
  );
  const result = await engine.runJob(
    { type: 'run', request: { catalog, statement } },
    { tables, signal },
  );
  return { ...computation, result, tables };
}

/** Returns `current` with the rows in `rowIds` as they are in `previous`, deleted ones included. */
function revertRows(
  current: TableSnapshot,
  previous: TableSnapshot,
  rowIds: Set<string>,
): TableSnapshot {
  const currentRows = new Map(current.rows.map(row => [row[0], row]));
  const previousRowIds = new Set(previous.rows.map(([rowId]) => rowId));
  const knownRows = previous.rows
    .map(row => (rowIds.has(row[0]) ? row : currentRows.get(row[0])))
    .filter(row => row !== undefined);
  const newRows = current.rows.filter(([rowId]) => !previousRowIds.has(rowId));
  return { ...current, rows: [...knownRows, ...newRows] };
}
