import { EngineError } from '../../../engine/protocol/EngineError';
import type {
  ComponentSource,
  QueryOutcome,
  RenderAnalysis,
  RenderResult,
  RenderTarget,
} from '../../../engine/protocol/rendering';
import type { DatabaseEngine } from '../queries/DatabaseEngine';

const EMPTY_FILE_URL = 'data:,';

export interface PreviewRequest {
  target: RenderTarget;
  /** All of the database's components, with any unsaved edits. */
  components: ComponentSource[];
  /** Null if the file list is unavailable. Each path in the sources then counts as an empty file. */
  fileUrls: Record<string, string> | null;
}

export interface Preview extends RenderResult {
  /** True when the rows came from the device because the server was unreachable. */
  isCached: boolean;
}

function getAnalysisError(
  analysis: RenderAnalysis,
  componentId: string,
): QueryOutcome {
  const problem = analysis.errors.find(
    error => error.componentId === componentId && error.source === 'query',
  );
  return {
    error: {
      code: 'invalid_statement',
      message: problem?.message ?? '',
      line: problem?.line ?? undefined,
    },
  };
}

/** Renders a component or a page with current rows, by the steps that the server takes for visitors. */
export async function renderPreview(
  engine: Pick<DatabaseEngine, 'loadCatalog' | 'runJob' | 'runQuery'>,
  request: PreviewRequest,
  signal?: AbortSignal,
): Promise<Preview> {
  const { components, target } = request;
  const catalog = await engine.loadCatalog();
  const [analysis] = await engine.runJob(
    {
      type: 'analyzeRendering',
      request: { catalog, components, targets: [target] },
    },
    { signal },
  );

  let isCached = false;
  async function runBoundQuery(sql: string): Promise<QueryOutcome> {
    try {
      const run = await engine.runQuery(catalog, sql, signal);
      isCached ||= run.isCached;
      return run.resultSet;
    } catch (error) {
      if (error instanceof EngineError && !signal?.aborted) {
        return { error: error.toJSON() };
      }
      throw error;
    }
  }

  const queryOutcomes: Record<string, QueryOutcome> = {};
  for (const { id, sql } of components) {
    if (sql && analysis.componentIds.includes(id)) {
      const isValidSelect = id in analysis.tableIdsByComponentId;
      queryOutcomes[id] = isValidSelect
        ? await runBoundQuery(sql)
        : getAnalysisError(analysis, id);
    }
  }

  const fileUrls =
    request.fileUrls ??
    Object.fromEntries(analysis.filePaths.map(path => [path, EMPTY_FILE_URL]));
  const { timeZone, locale } = catalog;
  const result = await engine.runJob(
    {
      type: 'render',
      request: {
        ...request,
        fileUrls,
        queryOutcomes,
        timeZone,
        locale,
        output: { type: 'preview' },
      },
    },
    { signal },
  );
  return { ...result, isCached };
}
