import type { Router } from 'express';
import { getBearerToken } from './accountRoutes';
import { buildKey } from './builders';
import { FakeApiError } from './FakeApiError';
import type { FakeStore } from './FakeStore';
import { applyChanges } from './rowRoutes';

function getSecret(keyId: string): string {
  return `rp_${keyId}`;
}

export function addKeyRoutes(router: Router, store: FakeStore): void {
  router.post('/keys', ({ body }, response) => {
    const apiKey = store.keys.saveItem(buildKey(body));
    response.status(201).json({ ...apiKey, key: getSecret(apiKey.id) });
  });
  router.delete('/keys/:id', ({ params }, response) => {
    store.keys.updateItem(params.id, { revoked: true });
    response.status(204).end();
  });
}

/** Supports inserts and unfiltered reads, with values as stored. */
export function addRecordsetRoute(router: Router, store: FakeStore): void {
  router.post('/recordset', (request, response) => {
    const { operation, table: tableName, values, where } = request.body;
    const apiKey = store.keys
      .listItems()
      .find(({ id }) => getSecret(id) === getBearerToken(request));
    if (!apiKey || apiKey.revoked) {
      throw new FakeApiError(401, apiKey ? 'revoked_key' : 'invalid_key');
    }
    if (where || !['read', 'insert'].includes(operation)) {
      throw new FakeApiError(501, 'not_implemented');
    }
    if (operation === 'insert' && apiKey.scope === 'read') {
      throw new FakeApiError(403, 'read_only');
    }

    const table = store.tables
      .listItems()
      .find(
        ({ databaseId, name }) =>
          databaseId === apiKey.databaseId && name === tableName,
      );
    if (!table) {
      throw new FakeApiError(404, 'table_not_found');
    }
    if (operation === 'read') {
      response.json({
        rows: store
          .listRows(table.id)
          .map(row => ({ id: row.id, ...row.values })),
      });
    } else {
      const { affectedRowCount } = applyChanges(store, [
        { operation, tableId: table.id, values },
      ]);
      response.json({ affectedRowCount });
    }
  });
}
