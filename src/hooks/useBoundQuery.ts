import { useEffect, useState } from 'react';
import type { StatementAnalysis } from '../../engine/protocol/statements';
import { getQueriesResource, type SavedQuery } from '../api/queriesApi';
import { useDatabaseEngine } from './useDatabaseEngine';
import { useResource } from './useResource';

export interface BoundQuery {
  query?: SavedQuery;
  analysis?: StatementAnalysis;
  /** Why the query could not be analyzed. */
  error?: unknown;
}

/** Returns the saved query `queryId` and its result columns, without running it. */
export function useBoundQuery(
  databaseId: string,
  queryId: string | null,
): BoundQuery {
  const engine = useDatabaseEngine(databaseId);
  const queries = useResource(getQueriesResource(databaseId));
  const [outcome, setOutcome] = useState<BoundQuery>({});
  const query = queries.data?.find(({ id }) => id === queryId);

  useEffect(() => {
    if (!query) {
      return;
    }
    const statement = { sql: query.sql };
    engine
      .loadCatalog()
      .then(catalog =>
        engine.runJob({ type: 'analyze', request: { catalog, statement } }),
      )
      .then(
        analysis => setOutcome({ query, analysis }),
        error => setOutcome({ query, error }),
      );
  }, [engine, query]);

  return outcome.query === query ? outcome : { query };
}
