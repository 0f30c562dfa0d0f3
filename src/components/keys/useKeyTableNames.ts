import type { ApiKey } from '../../api/keysApi';
import { getTablesResource } from '../../api/tablesApi';
import { useResource } from '../../hooks/useResource';

/** Returns the names of the tables that the key authorizes, or undefined while they load. */
export function useKeyTableNames({
  databaseId,
  tableIds,
}: ApiKey): string[] | undefined {
  const { data: tables } = useResource(getTablesResource(databaseId));
  return tables
    ?.filter(table => !tableIds || tableIds.includes(table.id))
    .map(table => table.name);
}
