import type { Catalog } from '../protocol/schema';
import type {
  StatementAnalysis,
  StatementSource,
} from '../protocol/statements';
import {
  type ExecutionMonitor,
  NULL_MONITOR,
  ProgressCounter,
} from './ExecutionMonitor';
import { parseSingleStatement } from './parser/parseStatement';
import { planStatement } from './planner/planStatement';
import { runWithErrorPositions } from './positions';

/** Checks one statement and returns what it refers to. It needs no rows and runs no user code. */
export function analyzeStatement(
  catalog: Catalog,
  source: StatementSource,
  monitor: ExecutionMonitor = NULL_MONITOR,
): StatementAnalysis {
  return runWithErrorPositions(source, () => {
    const progress = new ProgressCounter(monitor);
    return planStatement(
      parseSingleStatement(source.sql, progress),
      catalog,
      null,
      progress,
    ).analysis;
  });
}
