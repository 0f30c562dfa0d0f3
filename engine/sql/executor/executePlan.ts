import type { CellValue } from '../../protocol/schema';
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
import type { TableStore } from '../TableStore';
import { toCellValue } from '../values/cells';
import type { Row } from '../values/types';
import { type ExecutionContext, NULL_ROW } from './ExecutionContext';
import { openCollector } from './openQuery';
import { openSource } from './openSource';

type WriteNode = Extract<StatementNode, { kind: RowChange['operation'] }>;

/** Its objects accept `__proto__` as a key, and are faster than those with a null prototype. */
const EMPTY_PROTOTYPE = Object.create(null);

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
  return row => {
    const values: Record<string, CellValue> = Object.create(EMPTY_PROTOTYPE);
    for (let index = 0; index < writes.length; index++) {
      const { column, valueType } = writes[index];
      values[column.name] = toCellValue(row[index], valueType, column.type);
    }
    return values;
  };
}

/** Calls `createChange` for each row that an UPDATE or DELETE applies to. */
function mapTargetRows(
  { table, source, slot, newValues }: TargetRows,
  context: ExecutionContext,
  createChange: (
    rowId: string,
    expectedRevision: number,
    values: Row,
  ) => RowChange,
): RowChange[] {
  const { rowIds, revisions } = context.store.getTable(table);
  const changes: RowChange[] = [];
  function addChange(values: Row): boolean {
    const rowIndex = context.currentRows[slot] as number;
    changes.push(createChange(rowIds[rowIndex], revisions[rowIndex], values));
    return true;
  }
  const runSource = openSource(source, context, {
    expression: newValues,
    consume: addChange,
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
    return mapTargetRows(node, context, (rowId, expectedRevision) => ({
      operation: 'delete',
      tableId,
      rowId,
      expectedRevision,
    }));
  }
  const toValues = createValuesConverter(node.writes);
  if (node.kind === 'insert') {
    return collectResultRows(node.query, context).map(row => {
      context.progress.countStep();
      return { operation: 'insert', tableId, values: toValues(row) };
    });
  }
  return mapTargetRows(node, context, (rowId, expectedRevision, values) => ({
    operation: 'update',
    tableId,
    rowId,
    expectedRevision,
    values: toValues(values),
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
