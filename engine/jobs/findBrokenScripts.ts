import { EngineError, type EngineErrorData } from '../protocol/EngineError';
import type { BrokenScriptsRequest } from '../protocol/jobs';
import type { Catalog } from '../protocol/schema';
import type { StatementSource } from '../protocol/statements';
import { analyzeStatement, outlineScript, type ExecutionMonitor } from '../sql';

export function findBrokenScripts(
  { catalog, changedCatalog, scripts }: BrokenScriptsRequest,
  monitor: ExecutionMonitor,
): (EngineErrorData | null)[] {
  function findError(
    statementCatalog: Catalog,
    statement: StatementSource,
  ): EngineErrorData | null {
    monitor.onProgress();
    try {
      analyzeStatement(statementCatalog, statement, monitor);
      return null;
    } catch (error) {
      if (!(error instanceof EngineError)) {
        throw error;
      }
      return error.toJSON();
    }
  }

  return scripts.map(sql => {
    for (const statement of outlineScript(sql, monitor)) {
      const error = findError(changedCatalog, statement);
      if (error && !findError(catalog, statement)) {
        return error;
      }
    }
    return null;
  });
}
