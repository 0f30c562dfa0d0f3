import { EngineError } from '../protocol/EngineError';
import type { Job, JobResult, JobType } from '../protocol/jobs';
import type { TableSnapshot } from '../protocol/schema';
import { analyzeRendering } from '../render/analyzeRendering';
import { renderTarget } from '../render/renderTarget';
import { rewriteStyleSheet } from '../render/rewriteStyleSheet';
import {
  analyzeStatement,
  outlineScript,
  PlanCache,
  runStatement,
  TableStore,
  type ExecutionMonitor,
} from '../sql';
import { describeThrownValue } from '../sql/javascript/userCalls';
import { checkFunction } from './checkFunction';
import { findBrokenScripts } from './findBrokenScripts';
import { createHeartbeatMonitor } from './heartbeatMonitor';
import { setDefaultLocale } from './realm/intlDefaults';
import { serializeResponse } from './serializeResponse';
import { testFunction } from './testFunction';
import { validateValues } from './validateValues';

/** The engine as both sandbox hosts see it. */
export class JobRunner {
  private readonly store = new TableStore();
  private readonly planCache = new PlanCache();

  constructor(private readonly sendHeartbeat: () => void) {}

  loadTable(snapshot: TableSnapshot): void {
    this.store.applySnapshot(snapshot);
  }

  removeTable(tableId: string): void {
    this.store.removeTable(tableId);
  }

  /** Returns the JobResponse as JSON. The first heartbeat marks the start of the job. */
  runJob(job: Job): string {
    const monitor = createHeartbeatMonitor(this.sendHeartbeat);
    monitor.onProgress();
    try {
      return serializeResponse({ result: this.dispatchJob(job, monitor) });
    } catch (exception) {
      const error =
        exception instanceof EngineError
          ? exception
          : new EngineError('sandbox_failure', describeThrownValue(exception));
      return serializeResponse({ error: error.toJSON() });
    }
  }

  private dispatchJob(
    { type, request }: Job,
    monitor: ExecutionMonitor,
  ): JobResult<JobType> {
    switch (type) {
      case 'outline':
        return outlineScript(request.sql, monitor);
      case 'analyze':
        return analyzeStatement(request.catalog, request.statement, monitor);
      case 'run':
        setDefaultLocale(request.catalog.locale);
        return runStatement({
          catalog: request.catalog,
          source: request.statement,
          parameters: request.parameters,
          store: this.store,
          planCache: this.planCache,
          currentTime: Date.now(),
          monitor,
        });
      case 'findBrokenScripts':
        return findBrokenScripts(request, monitor);
      case 'checkFunction':
        return checkFunction(request);
      case 'testFunction':
        setDefaultLocale(request.catalog.locale);
        return testFunction(request, monitor);
      case 'validate':
        setDefaultLocale(request.locale);
        return validateValues(request, monitor);
      case 'analyzeRendering':
        return analyzeRendering(request, request.catalog);
      case 'render':
        return renderTarget(request, () => monitor.onProgress());
      case 'rewriteStyleSheet':
        return rewriteStyleSheet(request);
    }
  }
}
