import { databasesResource } from '../api/databasesApi';
import { ACCOUNT_SCOPE, type ResourceKey } from '../api/Resource';
import type { Schemas } from '../api/types';
import type { ServerEvent } from '../services/LiveSocket';
import { getRowDependentKeys } from './invalidateRows';

type ChangeEvent = Schemas['RowChangedEvent'] | Schemas['ObjectChangedEvent'];

/** Components and sites report unpublished changes, which depend on what they include. */
const PUBLISHED_COLLECTIONS = ['components', 'sites'];

const COLLECTIONS_BY_OBJECT_TYPE: Record<
  Schemas['ObjectChangedEvent']['objectType'],
  string[]
> = {
  database: [],
  member: ['members'],
  table: ['tables', 'rows', 'keys', ...PUBLISHED_COLLECTIONS],
  type: ['types', 'tables'],
  query: ['queries', ...PUBLISHED_COLLECTIONS],
  function: ['functions', ...PUBLISHED_COLLECTIONS],
  component: PUBLISHED_COLLECTIONS,
  site: PUBLISHED_COLLECTIONS,
  file: ['files', 'rows'],
  key: ['keys'],
};

/** Maps socket events to the resources that they outdate, and detects missed events by database revision. */
export class ChangeTracker {
  private revisions = new Map<string, number>();

  constructor(private readonly onOutdated: (keyPrefix: ResourceKey) => void) {}

  handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'ready':
      case 'access.changed':
        this.onOutdated([ACCOUNT_SCOPE]);
        this.reconcileRevisions(event.revisions);
        break;
      case 'pong':
        if (this.reconcileRevisions(event.revisions)) {
          this.onOutdated([ACCOUNT_SCOPE]);
        }
        break;
      case 'row.changed':
      case 'object.changed':
        this.handleChange(event);
        break;
    }
  }

  /** Takes the revisions of all the user's databases. Returns true if one advanced or a database is gone. */
  reconcileRevisions(currentRevisions: Record<string, number>): boolean {
    const entries = Object.entries(currentRevisions);
    const advancedEntries = entries.filter(
      ([databaseId, revision]) =>
        revision > (this.revisions.get(databaseId) ?? -1),
    );
    const hasChanged =
      advancedEntries.length > 0 || entries.length !== this.revisions.size;
    this.revisions = new Map(entries);
    advancedEntries.forEach(([databaseId]) => this.onOutdated([databaseId]));
    return hasChanged;
  }

  private handleChange(event: ChangeEvent): void {
    const { databaseId, revision } = event;
    const knownRevision = this.revisions.get(databaseId) ?? -1;
    this.revisions.set(databaseId, Math.max(revision, knownRevision));

    const hasMissedEvents = revision > knownRevision + 1;
    const keys = hasMissedEvents
      ? [[databaseId], databasesResource.key]
      : getOutdatedKeys(event);
    keys.forEach(key => this.onOutdated(key));
  }
}

function getOutdatedKeys(event: ChangeEvent): ResourceKey[] {
  if (event.type === 'row.changed') {
    return getRowDependentKeys(event.databaseId);
  }
  const collections = COLLECTIONS_BY_OBJECT_TYPE[event.objectType];
  return [
    ...collections.map(collection => [event.databaseId, collection]),
    databasesResource.key,
  ];
}
