import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildDatabase, DATABASE_ID } from '../../test/support/appFixtures';
import { buildTable } from '../../test/support/rowFixtures';
import '../../test/support/setUpTestingLibrary';
import { startTestSession } from '../../test/support/startTestSession';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../test/support/StubServer';
import { getTablesResource } from '../api/tablesApi';

const DAY_MS = 24 * 60 * 60_000;

const server = setUpStubServer();
const tablesResource = getTablesResource(DATABASE_ID);

async function startSessionWithStoredData() {
  server.setResponse('GET /databases', [buildDatabase()]);
  server.setResponse('GET /tables', [buildTable()]);
  const session = startTestSession(server);
  await session.resources.fetchData(tablesResource);
  session.drafts.saveDraft([DATABASE_ID, 'query'], 'SELECT * FROM dishes');
  await session.drafts.readDraft([DATABASE_ID, 'query']);
  const readStoredText = () => [...session.storage.entries.values()].join();
  await waitFor(() =>
    expect(readStoredText().match(/dishes/g)).toHaveLength(2),
  );
  return { ...session, readStoredText };
}

it('erases the cached data and drafts of a database to which access was revoked', async () => {
  const { network, readStoredText } = await startSessionWithStoredData();
  server.setResponse('GET /databases', []);

  network.sockets[0].listeners.onClose(1006);

  await waitFor(() => expect(readStoredText()).not.toContain('dishes'));
});

it('erases the cached data and drafts after a 401 response', async () => {
  const { resources, readStoredText } = await startSessionWithStoredData();
  server.setResponse('GET /tables', new StubError(401, 'unauthenticated'));

  resources.observe(tablesResource);

  await waitFor(() => expect(readStoredText()).not.toContain('dishes'));
});

it('refetches a failed resource once the server answers again', async () => {
  const { resources } = await startSessionWithStoredData();
  server.setResponse(
    'GET /tables',
    jest.fn().mockReturnValueOnce(LOST_RESPONSE).mockReturnValue([]),
  );

  resources.observe(tablesResource);

  await waitFor(async () =>
    expect(await resources.readCachedData(tablesResource)).toEqual([]),
  );
});

it('repeats a failed refetch when the socket answers a ping', async () => {
  const { resources, network } = await startSessionWithStoredData();
  server.setResponse('GET /tables', new StubError(500, 'error'));
  resources.observe(tablesResource);
  await resources.invalidate(tablesResource.key);
  server.setResponse('GET /tables', []);

  network.sockets[0].listeners.onMessage(
    JSON.stringify({ type: 'pong', revisions: {} }),
  );

  await waitFor(async () =>
    expect(await resources.readCachedData(tablesResource)).toEqual([]),
  );
});

it('refetches the signed URLs on screen after a day in the background', async () => {
  const { resources } = startTestSession(server);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  const resource = { key: [DATABASE_ID, 'files'], fetch: jest.fn() };
  resources.observe(resource);
  await resources.invalidate(resource.key);
  resource.fetch.mockClear();

  emitAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  emitAppState('active');
  clock.mockRestore();

  expect(resource.fetch).toHaveBeenCalledTimes(1);
});

it('closes the socket while the app is in the background', () => {
  const { network } = startTestSession(server);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(network.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('closes the socket while the network is disconnected', () => {
  const { network } = startTestSession(server);

  network.setConnected(false);
  network.setConnected(true);

  expect(network.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});
