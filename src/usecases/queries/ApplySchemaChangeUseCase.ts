import type { SchemaChange } from '../../../engine/protocol/statements';
import { ApiError, isConnectionError } from '../../api/ApiError';
import {
  createTable,
  deleteTable,
  getTablesResource,
  updateTable,
} from '../../api/tablesApi';
import type { SessionServices } from '../../sync/createSessionServices';

/** Saves the result of CREATE, ALTER or DROP TABLE, and updates the cached tables for the next statement. */
export async function applySchemaChange(
  services: SessionServices,
  databaseId: string,
  change: SchemaChange,
): Promise<void> {
  try {
    await sendSchemaChange(services, databaseId, change);
  } catch (error) {
    // The request is not idempotent, so it is not repeated.
    throw isConnectionError(error)
      ? new ApiError(
          0,
          'unconfirmed_schema_change',
          'The schema change got no response.',
        )
      : error;
  }
}

async function sendSchemaChange(
  { api, resources }: SessionServices,
  databaseId: string,
  change: SchemaChange,
): Promise<void> {
  const tablesResource = getTablesResource(databaseId);

  if (change.operation === 'create') {
    const { name, columns, selfReferences } = change;
    resources.upsertItem(
      tablesResource,
      await createTable(api, { databaseId, name, columns, selfReferences }),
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
