import type { Catalog } from '../protocol/schema';
import type {
  StatementParameters,
  StatementResult,
  StatementSource,
} from '../protocol/statements';
import {
  type ExecutionMonitor,
  NULL_MONITOR,
  ProgressCounter,
} from './ExecutionMonitor';
import { executePlan } from './executor/executePlan';
import { linkCustomFunctions } from './javascript/customFunctions';
import { parseSingleStatement } from './parser/parseStatement';
import type { PlanCache } from './PlanCache';
import { planStatement } from './planner/planStatement';
import { runWithErrorPositions } from './positions';
import type { TableStore } from './TableStore';
import { createZoneOffsetGetter } from './values/dates';

export interface StatementRequest {
  catalog: Catalog;
  store: TableStore;
  source: StatementSource;
  parameters?: StatementParameters;
  /** Epoch milliseconds. */
  currentTime: number;
  monitor?: ExecutionMonitor;
  planCache?: PlanCache;
}

/** Runs one statement and returns its rows, or the changes for the caller to persist. */
export function runStatement(request: StatementRequest): StatementResult {
  const {
    catalog,
    store,
    source,
    parameters = [],
    currentTime,
    monitor = NULL_MONITOR,
    planCache,
  } = request;
  return runWithErrorPositions(source, () => {
    const progress = new ProgressCounter(monitor);
    const createPlan = () =>
      planStatement(
        parseSingleStatement(source.sql, progress),
        catalog,
        parameters,
        progress,
      );
    const plan =
      planCache?.getOrCreatePlan(catalog, source.sql, parameters, createPlan) ??
      createPlan();
    const environment = {
      currentTime,
      getZoneOffset: createZoneOffsetGetter(catalog.timeZone),
      customFunctions: linkCustomFunctions(catalog.functions),
      monitor,
    };
    return executePlan(plan, store, environment, progress);
  });
}
