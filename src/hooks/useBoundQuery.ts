import { useEffect, useState } from 'react';
import type { StatementAnalysis } from '../../engine/protocol/statements';
import { getFunctionsResource } from '../api/functionsApi';
import { getQueriesResource, type SavedQuery } from '../api/queriesApi';
import { getTablesResource } from '../api/tablesApi';
import { useDatabaseEngine } from './useDatabaseEngine';
import { useResource } from './useResource';

export interface BoundQuery {
  query?: SavedQuery;
  analysis?: StatementAnalysis;
  /** Why the query could not be analyzed. */
  error?: unknown;
}

/** Returns the saved query `queryId` and its result columns, without running it. They follow schema changes. */
export function useBoundQuery(
  databaseId: string,
  queryId: string | null,
): BoundQuery {
  const engine = useDatabaseEngine(databaseId);
  const queries = useResource(getQueriesResource(databaseId));
  const tables = useResource(getTablesResource(databaseId)).data;
  const functions = useResource(getFunctionsResource(databaseId)).data;
  const [outcome, setOutcome] = useState<BoundQuery>({});
  const query = queries.data?.find(({ id }) => id === queryId);

  useEffect(() => {
    if (!query) {
      return;
    }
    let isCurrent = true;
    const statement = { sql: query.sql };
    engine
      .loadCatalog()
      .then(catalog =>
        engine.runJob({ type: 'analyze', request: { catalog, statement } }),
      )
      .then(
        analysis => isCurrent && setOutcome({ query, analysis }),
        error => isCurrent && setOutcome({ query, error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [engine, query, tables, functions]);

  return outcome.query === query ? outcome : { query };
}
