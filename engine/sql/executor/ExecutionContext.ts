import type { ProgressCounter } from '../ExecutionMonitor';
import { MAX_INTERMEDIATE_ROWS, MAX_RESULT_COLUMNS } from '../limits';
import type { QueryPlan } from '../planner/planNodes';
import type { RuntimeEnvironment } from '../RuntimeEnvironment';
import { SqlError } from '../SqlError';
import type { TableStore } from '../TableStore';
import type { Row } from '../values/types';

/** The index of a stored row, a row of a derived table, or the aggregate states of a group. */
export type SlotRow = number | readonly unknown[];

/** The state of one run of a plan. */
export interface ExecutionContext {
  store: TableStore;
  environment: RuntimeEnvironment;
  progress: ProgressCounter;
  /** The current row of each slot. Sources write it and expressions read it. */
  currentRows: SlotRow[];
  /** The rows of the uncorrelated derived tables that have run. */
  materializedRows: Map<QueryPlan, Row[]>;
}

/**
 * Opening a plan node returns a pipeline, which pushes all of the node's rows to the next stage each
 * time that it is called. Every stage returns false to stop its input early, and true to continue.
 */
export type Pipeline = () => boolean;

/** Stores each of its rows in its slots and calls `next`, until that returns false. */
export type RowIterator = (next: Pipeline) => boolean;

export type RowConsumer = (row: Row) => boolean;

/** The current row of a table that an outer join or an empty group has no row for. */
export const NULL_ROW: Row = Array.from(
  { length: MAX_RESULT_COLUMNS },
  () => null,
);

export function validateIntermediateRowCount(rowCount: number): void {
  if (rowCount > MAX_INTERMEDIATE_ROWS) {
    throw new SqlError(
      'limit_exceeded',
      `A step of the query exceeds the limit of ${MAX_INTERMEDIATE_ROWS.toLocaleString('en-US')} rows in memory.`,
    );
  }
}
