import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildComponent,
  DISHES_QUERY,
  renderPublishingScreen,
} from '../../../test/support/publishingFixtures';
import { DISHES } from '../../../test/support/queryEditor';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';

const UPDATE_ROUTE = 'PATCH /components/component-1';
const SELECT_ALL_SQL = 'SELECT * FROM "dishes"';

const server = setUpStubServer();

/** Returns the changes that Save sends. */
async function listDishes(queries, tableName = 'dishes') {
  const component = buildComponent({ html: '', queryId: null });
  server.setResponse('GET /components', [component]);
  server.setResponse(UPDATE_ROUTE, component);
  server.setResponse('GET /queries', queries);
  server.setResponse('POST /queries', { ...DISHES_QUERY, id: 'new-query' });
  await renderPublishingScreen('ComponentEditor', server, {
    params: { componentId: component.id },
  });

  await pressButton('List of rows');
  fireEvent.press(await screen.findByText(tableName));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Save', disabled: false }),
  );
  await screen.findByText('Saved');
  return server.getRequests(UPDATE_ROUTE)[0].body;
}

it('binds a new query and writes a template for a table', async () => {
  expect(await listDishes([])).toMatchObject({
    queryId: 'new-query',
    html: expect.stringContaining('<h2>{{name}}</h2>'),
  });
});

it('reuses a saved query that selects the whole table', async () => {
  const changes = await listDishes([{ ...DISHES_QUERY, sql: SELECT_ALL_SQL }]);

  expect(changes.queryId).toBe(DISHES_QUERY.id);
});

it('gives the new query an unused name', async () => {
  await listDishes([{ ...DISHES_QUERY, name: 'all dishes', sql: 'SELECT 1' }]);

  expect(server.getRequests('POST /queries')[0].body.name).toBe('All dishes 2');
});

it('shortens the query name for a table name of the maximum length', async () => {
  const tableName = 'd'.repeat(64);
  server.setResponse('GET /tables', [{ ...DISHES, name: tableName }]);

  await listDishes([], tableName);

  expect(server.getRequests('POST /queries')[0].body.name).toHaveLength(60);
});
