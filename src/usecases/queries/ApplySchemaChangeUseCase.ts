import type { SchemaChange } from '../../../engine/protocol/statements';
import {
  createTable,
  deleteTable,
  getTablesResource,
  updateTable,
} from '../../api/tablesApi';
import type { SessionServices } from '../../sync/createSessionServices';

/** Saves the result of CREATE, ALTER or DROP TABLE, and updates the cached tables for the next statement. */
export async function applySchemaChange(
  { api, resources }: SessionServices,
  databaseId: string,
  change: SchemaChange,
): Promise<void> {
  const tablesResource = getTablesResource(databaseId);

  if (change.operation === 'create') {
    const { name, columns } = change;
    resources.upsertItem(
      tablesResource,
      await createTable(api, { databaseId, name, columns }),
    );
  } else if (change.operation === 'alter') {
    const { tableId, version, name, columns } = change;
    resources.upsertItem(
      tablesResource,
      await updateTable(api, tableId, { version, name, columns }),
    );
  } else if (change.operation === 'drop') {
    await deleteTable(api, change.tableId);
    resources.removeItem(tablesResource, change.tableId);
  }
}
