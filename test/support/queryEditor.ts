import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { fakeSandboxPage } from '../fakes/fakeSandboxPage';
import { DATABASE_ID } from './appFixtures';
import { renderScreen } from './renderScreen';
import { pressButton } from './screenActions';
import type { StubServer } from './StubServer';

export const BATCH_ROUTE = `POST /databases/${DATABASE_ID}/batch`;
export const SNAPSHOT_ROUTE = 'GET /tables/dishes/snapshot';

export const DISHES = {
  id: 'dishes',
  name: 'dishes',
  version: 1,
  columns: [
    { id: 'name', name: 'name', type: 'varchar' },
    { id: 'stock', name: 'stock', type: 'int' },
  ],
};

/** Returns a snapshot of DISHES in which row `row-N` is named `Dish N` and has a stock of N. */
export function buildSnapshot(rowCount: number, overrides = {}) {
  const numbers = Array.from({ length: rowCount }, (_, index) => index + 1);
  return {
    tableId: DISHES.id,
    version: 1,
    dataRevision: 1,
    columnIds: ['name', 'stock'],
    isDelta: false,
    rows: numbers.map(number => [`row-${number}`, 1, `Dish ${number}`, number]),
    deletedRowIds: [],
    ...overrides,
  };
}

/** Renders a screen of the queries domain, in a database whose only table is DISHES with 3 rows. */
export function renderQueriesScreen(
  name: Parameters<typeof renderScreen>[0],
  server: StubServer,
  { params = {}, services = createFakeServices(), ...options } = {},
) {
  server.setDefaultResponse('GET /tables', [DISHES]);
  server.setDefaultResponse('GET /functions', []);
  server.setDefaultResponse('GET /queries', []);
  server.setDefaultResponse(SNAPSHOT_ROUTE, buildSnapshot(3));
  server.setDefaultResponse(BATCH_ROUTE, {});
  services.webViewPages.set('sandbox', fakeSandboxPage);
  return renderScreen(
    name,
    { databaseId: DATABASE_ID, ...params },
    { server, services, ...options },
  );
}

export async function typeCode(label: string, code: string) {
  fireEvent(await screen.findByLabelText(label), 'change', code);
}

export async function runSql(sql: string, { isScript = false } = {}) {
  await typeCode('SQL', sql);
  if (isScript) {
    fireEvent(screen.getByLabelText('Script mode'), 'valueChange', true);
  }
  await pressButton('Run');
}
