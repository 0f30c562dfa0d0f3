import { setUpStubServer, StubError } from '../../test/support/StubServer';
import { startTestSession } from '../../test/support/startTestSession';
import { getTablesResource } from '../api/tablesApi';

const server = setUpStubServer();
const tablesResource = getTablesResource('shop');
const tables = [{ id: 'table-1' }];

/** Returns a resource whose fetches resolve when the test calls the matching entry of `resolvers`. */
function createManualResource() {
  const resolvers = [];
  const resource = {
    key: ['shop', 'names'],
    fetch: () => new Promise(resolve => resolvers.push(resolve)),
  };
  return { resource, resolvers };
}

async function startSessionWithTables() {
  server.setResponse('GET /tables', tables);
  const session = startTestSession(server);
  await session.resources.fetchData(tablesResource);
  await session.accountRepository.cache.readValue('');
  return session;
}

it('returns persisted data after a cold start while offline', async () => {
  const { storage } = await startSessionWithTables();
  const { resources, network } = startTestSession(server, storage);

  network.setConnected(false);

  expect(await resources.loadData(tablesResource)).toEqual({
    data: tables,
    isCached: true,
  });
});

it.each([
  [404, undefined],
  [500, tables],
])('after a %d response the cached data is %j', async (status, expected) => {
  const { resources } = await startSessionWithTables();
  server.setResponse('GET /tables', new StubError(status, 'error'));

  await expect(resources.fetchData(tablesResource)).rejects.toMatchObject({
    status,
  });
  expect(await resources.readCachedData(tablesResource)).toEqual(expected);
});

it('does not let an earlier response overwrite a local change', async () => {
  const { resources } = startTestSession(server);
  const { resource, resolvers } = createManualResource();
  const request = resources.fetchData(resource);

  resources.setData(resource, ['saved']);
  resolvers[0](['outdated']);
  await request;

  expect(await resources.readCachedData(resource)).toEqual(['saved']);
});

it('answers all invalidations during a request with one further request', async () => {
  const { resources } = startTestSession(server);
  server.setResponse('GET /tables', tables);
  resources.observe(tablesResource);

  await Promise.all(
    Array.from({ length: 20 }, () => resources.invalidate(['shop'])),
  );

  expect(server.getRequests('GET /tables')).toHaveLength(2);
});

it('does not refetch a resource that no screen observes', async () => {
  const { resources } = await startSessionWithTables();

  await resources.invalidate(['shop']);

  expect(server.getRequests('GET /tables')).toHaveLength(1);
});
