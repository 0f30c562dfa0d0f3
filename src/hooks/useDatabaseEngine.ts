import { useMemo } from 'react';
import { getFunctionsResource } from '../api/functionsApi';
import { getTablesResource } from '../api/tablesApi';
import { useSandbox } from '../context/SandboxContext';
import { useSessionServices } from '../context/SessionContext';
import { DatabaseEngine } from '../usecases/queries/DatabaseEngine';
import { useResource } from './useResource';

/** Returns the engine of a database, and keeps the lists behind its catalog current. */
export function useDatabaseEngine(databaseId: string): DatabaseEngine {
  const services = useSessionServices();
  const sandbox = useSandbox();
  useResource(getTablesResource(databaseId));
  useResource(getFunctionsResource(databaseId));

  return useMemo(
    () => new DatabaseEngine(databaseId, services, sandbox),
    [databaseId, services, sandbox],
  );
}
