import { EngineError } from '../../../engine/protocol/EngineError';
import type { Job, JobResult } from '../../../engine/protocol/jobs';
import type { Catalog, TableSnapshot } from '../../../engine/protocol/schema';
import type {
  ResultSet,
  StatementResult,
  StatementSource,
} from '../../../engine/protocol/statements';
import {
  createNotFoundError,
  hasErrorCode,
  isConnectionError,
} from '../../api/ApiError';
import { databasesResource } from '../../api/databasesApi';
import {
  getFunctionsResource,
  type CustomFunction,
} from '../../api/functionsApi';
import type { Resource } from '../../api/Resource';
import { getTablesResource } from '../../api/tablesApi';
import type { JobOptions, Sandbox } from '../../services/sandbox/SandboxClient';
import type { SessionServices } from '../../sync/createSessionServices';

/** A statement's result and the input from which it was computed. */
export interface Computation {
  result: StatementResult;
  catalog: Catalog;
  tables: TableSnapshot[];
  /** True when the server was unreachable, so that `tables` may be outdated. */
  isCached: boolean;
}

function mayBeCausedByOutdatedCatalog(error: unknown): boolean {
  return error instanceof EngineError
    ? error.code === 'unknown_name' || error.code === 'table_not_loaded'
    : hasErrorCode(error, 'not_found');
}

/** Runs sandbox jobs on the schema and rows of one database. It writes nothing. */
export class DatabaseEngine {
  constructor(
    readonly databaseId: string,
    private readonly services: Pick<SessionServices, 'resources' | 'snapshots'>,
    private readonly sandbox: Sandbox,
  ) {}

  /** Builds the catalog from the cached lists, which live updates keep current, unless `refresh` is set. */
  async loadCatalog({ refresh = false } = {}): Promise<Catalog> {
    const [databases, tables, functions] = await Promise.all([
      this.loadList(databasesResource, false),
      this.loadList(getTablesResource(this.databaseId), refresh),
      this.loadFunctions(refresh),
    ]);
    const database = databases.find(({ id }) => id === this.databaseId);
    if (!database) {
      throw createNotFoundError();
    }
    return {
      tables: tables.map(({ id, name, version, columns }) => ({
        id,
        name,
        version,
        columns,
      })),
      functions: functions.map(({ name, params, body }) => ({
        name,
        params,
        body,
      })),
      timeZone: database.timeZone,
      locale: database.locale,
    };
  }

  runJob<SubmittedJob extends Job>(
    job: SubmittedJob,
    options: Omit<JobOptions, 'databaseId'> = {},
  ): Promise<JobResult<SubmittedJob['type']>> {
    return this.sandbox.runJob(job, {
      ...options,
      databaseId: this.databaseId,
    });
  }

  /** Loads the tables that `statement` reads and runs it. The caller saves any changes in the result. */
  async computeStatement(
    catalog: Catalog,
    statement: StatementSource,
    signal?: AbortSignal,
  ): Promise<Computation> {
    try {
      return await this.computeWithCatalog(catalog, statement, signal);
    } catch (error) {
      if (!mayBeCausedByOutdatedCatalog(error)) {
        throw error;
      }
      const currentCatalog = await this.loadCatalog({ refresh: true });
      return this.computeWithCatalog(currentCatalog, statement, signal);
    }
  }

  async runQuery(
    catalog: Catalog,
    sql: string,
    signal?: AbortSignal,
  ): Promise<{ resultSet: ResultSet; isCached: boolean }> {
    const { result, isCached } = await this.computeStatement(
      catalog,
      { sql },
      signal,
    );
    if (result.type !== 'rows') {
      throw new EngineError('invalid_statement', 'The query must be a SELECT.');
    }
    return {
      resultSet: { columns: result.columns, rows: result.rows },
      isCached,
    };
  }

  private async computeWithCatalog(
    catalog: Catalog,
    statement: StatementSource,
    signal?: AbortSignal,
  ): Promise<Computation> {
    const request = { catalog, statement };
    const { readTableIds } = await this.runJob(
      { type: 'analyze', request },
      { signal },
    );
    const { tables, isCached } = await this.loadTables(
      catalog,
      readTableIds,
      signal,
    );
    const result = await this.runJob(
      { type: 'run', request },
      { tables, signal },
    );
    return { result, catalog, tables, isCached };
  }

  /** Returns all rows of the tables in `tableIds`, or rejects if one no longer matches `catalog`. */
  async loadTables(
    catalog: Catalog,
    tableIds: string[],
    signal?: AbortSignal,
  ): Promise<Pick<Computation, 'tables' | 'isCached'>> {
    const schemas = catalog.tables.filter(({ id }) => tableIds.includes(id));
    const loadedTables = await Promise.all(
      schemas.map(schema =>
        this.services.snapshots.loadSnapshot(this.databaseId, schema, signal),
      ),
    );
    const tables = loadedTables.map(({ snapshot }) => snapshot);
    const changedSchema = schemas.find(
      ({ version }, index) => version !== tables[index].version,
    );
    if (changedSchema) {
      throw new EngineError(
        'table_not_loaded',
        `The design of table "${changedSchema.name}" changed while the statement ran.`,
      );
    }
    return { tables, isCached: loadedTables.some(table => table.isCached) };
  }

  /**
   * An unreachable list counts as empty, since most statements call no function. One that does
   * fails with an unknown name and loads the list with `refresh`, which reports the connection error.
   */
  private async loadFunctions(refresh: boolean): Promise<CustomFunction[]> {
    try {
      return await this.loadList(
        getFunctionsResource(this.databaseId),
        refresh,
      );
    } catch (error) {
      if (refresh || !isConnectionError(error)) {
        throw error;
      }
      return [];
    }
  }

  private async loadList<Item>(
    resource: Resource<Item[]>,
    refresh: boolean,
  ): Promise<Item[]> {
    const { resources } = this.services;
    const cachedItems = refresh
      ? undefined
      : await resources.readCachedData(resource);
    return cachedItems ?? (await resources.loadData(resource)).data;
  }
}
