import type {
  SnapshotRow,
  TableSchema,
  TableSnapshot,
} from '../../engine/protocol/schema';
import type { ApiClient } from '../api/apiClient';
import { isConnectionError } from '../api/ApiError';
import { serializeKey } from '../api/Resource';
import { TRANSFER_TIMEOUT_MS } from '../config';
import type { BoundedRepository } from '../repositories/BoundedRepository';
import { buildSnapshotFromPages, readCachedPages } from './cachedPages';
import type { ResourceCache } from './ResourceCache';

export interface LoadedSnapshot {
  /** All rows of the table. */
  snapshot: TableSnapshot;
  /** True when the server was unreachable, so `snapshot` may be outdated. */
  isCached: boolean;
}

/** The server is unreachable and the device does not hold all rows of the table. */
export class TableNotCachedError extends Error {
  readonly tableName: string;
  readonly isPartlyCached: boolean;

  constructor(tableName: string, isPartlyCached: boolean) {
    super(`Table ${tableName} has no complete cached snapshot.`);
    this.name = 'TableNotCachedError';
    this.tableName = tableName;
    this.isPartlyCached = isPartlyCached;
  }
}

interface SnapshotSyncDependencies {
  api: ApiClient;
  repository: BoundedRepository;
  resources: ResourceCache;
  isOffline: () => boolean;
}

/** Keeps complete copies of tables for the SQL engine: one full request for each table, then deltas. */
export class SnapshotSync {
  /** The snapshots of the database that was queried last, by storage key. Undefined marks a first load. */
  private readonly snapshots = new Map<string, TableSnapshot | undefined>();

  constructor(private readonly dependencies: SnapshotSyncDependencies) {}

  /** Brings `table` up to date with one request. Offline, returns the cached rows or throws TableNotCachedError. */
  async loadSnapshot(
    databaseId: string,
    table: TableSchema,
    signal?: AbortSignal,
  ): Promise<LoadedSnapshot> {
    this.releaseSnapshots(key => !key.startsWith(serializeKey([databaseId])));
    const key = serializeKey([databaseId, 'snapshots', table.id]);
    this.snapshots.set(key, this.snapshots.get(key));
    const base = await this.readSnapshot(key);

    if (!this.dependencies.isOffline()) {
      try {
        return {
          snapshot: await this.fetchSnapshot(key, table.id, base, signal),
          isCached: false,
        };
      } catch (error) {
        if (!isConnectionError(error)) {
          throw error;
        }
      }
    }
    return {
      snapshot: await this.findOfflineSnapshot(databaseId, table, base),
      isCached: true,
    };
  }

  /** Removes matching snapshots from memory. */
  releaseSnapshots(matchesKey: (serializedKey: string) => boolean): void {
    [...this.snapshots.keys()]
      .filter(matchesKey)
      .forEach(key => this.snapshots.delete(key));
  }

  private async readSnapshot(key: string): Promise<TableSnapshot | undefined> {
    return (
      this.snapshots.get(key) ??
      ((await this.dependencies.repository.readValue(key)) as
        TableSnapshot | undefined)
    );
  }

  private async fetchSnapshot(
    key: string,
    tableId: string,
    base: TableSnapshot | undefined,
    signal?: AbortSignal,
  ): Promise<TableSnapshot> {
    const { api, repository } = this.dependencies;
    // OpenAPI 3.0 cannot describe SnapshotRow's tuple.
    const response = (await api.get('/tables/{id}/snapshot', {
      path: { id: tableId },
      query: { sinceRevision: base?.dataRevision },
      timeoutMs: TRANSFER_TIMEOUT_MS,
      signal,
    })) as TableSnapshot;
    const snapshot =
      base && response.isDelta ? applyDelta(base, response) : response;

    // A snapshot that was released during the request can belong to a revoked database.
    if (!this.snapshots.has(key)) {
      return snapshot;
    }
    this.snapshots.set(key, snapshot);
    if (
      snapshot.dataRevision !== base?.dataRevision ||
      snapshot.version !== base.version
    ) {
      repository.writeValue(key, snapshot);
    }
    return snapshot;
  }

  /** Returns the newer of `base` and the grid's cached pages, provided that it is complete and matches the schema. */
  private async findOfflineSnapshot(
    databaseId: string,
    table: TableSchema,
    base: TableSnapshot | undefined,
  ): Promise<TableSnapshot> {
    const pages = await readCachedPages(
      this.dependencies.resources,
      databaseId,
      table,
    );
    const newestSnapshot = [base, buildSnapshotFromPages(table, pages)]
      .filter(
        (snapshot): snapshot is TableSnapshot =>
          snapshot?.version === table.version,
      )
      .sort((first, second) => second.dataRevision - first.dataRevision)
      .at(0);
    if (!newestSnapshot) {
      throw new TableNotCachedError(table.name, pages.length > 0);
    }
    return newestSnapshot;
  }
}

function applyDelta(base: TableSnapshot, delta: TableSnapshot): TableSnapshot {
  // The sandbox skips the transfer of a snapshot that keeps its identity.
  if (
    delta.dataRevision === base.dataRevision &&
    delta.version === base.version
  ) {
    return base;
  }
  const rowsById = new Map<string, SnapshotRow>(
    base.rows.map(row => [row[0], row]),
  );
  delta.deletedRowIds.forEach(rowId => rowsById.delete(rowId));
  delta.rows.forEach(row => rowsById.set(row[0], row));
  return {
    ...delta,
    isDelta: false,
    rows: [...rowsById.values()],
    deletedRowIds: [],
  };
}
