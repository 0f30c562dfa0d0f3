import { setUpStubServer, StubError } from '../../test/support/StubServer';
import { startTestSession } from '../../test/support/startTestSession';
import { serializeKey } from '../api/Resource';
import { getTablesResource } from '../api/tablesApi';
import { parseErrorResponse } from '../api/toApiError';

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

it('keeps the cached data after a 404 response from a proxy', async () => {
  const { resources } = startTestSession(server);
  const resource = {
    key: ['shop', 'names'],
    fetch: () => Promise.reject(parseErrorResponse(404, 'page not found')),
  };
  resources.setData(resource, ['saved']);

  await expect(resources.fetchData(resource)).rejects.toThrow();

  expect(await resources.readCachedData(resource)).toEqual(['saved']);
});

it('drops transient data that arrives after its last observer has left', async () => {
  const { resources } = startTestSession(server);
  const resource = { ...tablesResource, isTransient: true };
  server.setResponse('GET /tables', tables);
  const stopObserving = resources.observe(resource);
  const invalidation = resources.invalidate(resource.key);

  stopObserving();
  await invalidation;

  expect(await resources.readCachedData(resource)).toBeUndefined();
});

describe('after a failed first load', () => {
  function startFailingLoad() {
    const { resources, resourceStore } = startTestSession(server);
    server.setResponse('GET /tables', new StubError(500, 'error'));
    return {
      resources,
      stopObserving: resources.observe(tablesResource),
      failure: resources.invalidate(tablesResource.key),
      getError: () =>
        resourceStore.getState().entries[serializeKey(tablesResource.key)]
          ?.error,
    };
  }

  it('clears the error when the last observer leaves', async () => {
    const { stopObserving, failure, getError } = startFailingLoad();
    await failure;

    stopObserving();

    expect(getError()).toBeUndefined();
  });

  it('records no error if the last observer has already left', async () => {
    const { stopObserving, failure, getError } = startFailingLoad();

    stopObserving();
    await failure;

    expect(getError()).toBeUndefined();
  });

  it('clears the error when a second observer arrives', async () => {
    const { resources, failure, getError } = startFailingLoad();
    await failure;

    resources.observe(tablesResource);

    expect(getError()).toBeUndefined();
  });
});
