import type { CellValue, SnapshotRow } from '../../protocol/schema';
import type { RowChange, StatementResult } from '../../protocol/statements';
import type { ProgressCounter } from '../ExecutionMonitor';
import { MAX_RESULT_ROWS } from '../limits';
import type {
  ColumnWrite,
  QueryPlan,
  StatementNode,
  StatementPlan,
  TargetRows,
} from '../planner/planNodes';
import type { RuntimeEnvironment } from '../RuntimeEnvironment';
import { SqlError } from '../SqlError';
import { REVISION_INDEX, ROW_ID_INDEX, type TableStore } from '../TableStore';
import { toCellValue } from '../values/cells';
import type { Row } from '../values/types';
import { compileTuple } from './compileExpression';
import { type ExecutionContext, NULL_ROW } from './ExecutionContext';
import { openCollector } from './openQuery';
import { openSource } from './openSource';

type WriteNode = Extract<StatementNode, { kind: RowChange['operation'] }>;

function validateResultRowCount(rowCount: number): void {
  if (rowCount > MAX_RESULT_ROWS) {
    throw new SqlError(
      'limit_exceeded',
      `The result exceeds the limit of ${MAX_RESULT_ROWS.toLocaleString('en-US')} rows. Add WHERE or LIMIT.`,
    );
  }
}

function collectResultRows(query: QueryPlan, context: ExecutionContext): Row[] {
  const collectRows = openCollector(
    query.root,
    context,
    validateResultRowCount,
  );
  return collectRows();
}

/** Returns a function that converts a row of computed values to cells keyed by column name. */
function createValuesConverter(
  writes: ColumnWrite[],
): (row: Row) => Record<string, CellValue> {
  // Copies of this have every name as an own property, so even `__proto__` can be assigned.
  const emptyValues: Record<string, CellValue> = Object.fromEntries(
    writes.map(({ column }) => [column.name, null]),
  );
  return row => {
    const values = { ...emptyValues };
    writes.forEach(({ column, valueType }, index) => {
      values[column.name] = toCellValue(row[index], valueType, column.type);
    });
    return values;
  };
}

function mapTargetRows(
  { source, slot }: TargetRows,
  context: ExecutionContext,
  createChange: (row: SnapshotRow) => RowChange,
): RowChange[] {
  const changes: RowChange[] = [];
  const runSource = openSource(source, context, () => {
    changes.push(createChange(context.currentRows[slot] as SnapshotRow));
    return true;
  });
  runSource();
  return changes;
}

function computeRowChanges(
  node: WriteNode,
  context: ExecutionContext,
): RowChange[] {
  const tableId = node.table.id;
  if (node.kind === 'delete') {
    return mapTargetRows(node, context, row => ({
      operation: 'delete',
      tableId,
      rowId: row[ROW_ID_INDEX],
      expectedRevision: row[REVISION_INDEX],
    }));
  }
  const toValues = createValuesConverter(node.writes);
  if (node.kind === 'insert') {
    return collectResultRows(node.query, context).map(row => {
      context.progress.countStep();
      return { operation: 'insert', tableId, values: toValues(row) };
    });
  }
  const evaluateRow = compileTuple(node.row, context);
  return mapTargetRows(node, context, row => ({
    operation: 'update',
    tableId,
    rowId: row[ROW_ID_INDEX],
    expectedRevision: row[REVISION_INDEX],
    values: toValues(evaluateRow()),
  }));
}

export function executePlan(
  { root, slotCount, analysis }: StatementPlan,
  store: TableStore,
  environment: RuntimeEnvironment,
  progress: ProgressCounter,
): StatementResult {
  const context: ExecutionContext = {
    store,
    environment,
    progress,
    currentRows: Array.from({ length: slotCount }, () => NULL_ROW),
    materializedRows: new Map(),
  };
  switch (root.kind) {
    case 'select':
      return {
        type: 'rows',
        columns: analysis.resultColumns,
        rows: collectResultRows(root.query, context),
      };
    case 'schemaChange':
      return { type: 'schemaChange', change: root.change };
    default:
      return { type: 'rowChanges', changes: computeRowChanges(root, context) };
  }
}
