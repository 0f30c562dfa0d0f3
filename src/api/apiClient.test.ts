import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../test/support/StubServer';
import { createApiClient, type ApiClientOptions } from './apiClient';
import { sendBatch } from './rowsApi';
import { parseErrorResponse } from './toApiError';

const server = setUpStubServer();

function createClient(options: Partial<ApiClientOptions> = {}) {
  return createApiClient({
    serverUrl: server.url,
    token: 'secret',
    ...options,
  });
}

it('sends the token as a bearer header', async () => {
  server.setResponse('GET /databases', []);

  await createClient().get('/databases');

  expect(server.getRequests('GET /databases')[0].token).toBe('secret');
});

it('encodes path parameters', async () => {
  server.setResponse('GET /tables/a%2Fb', { name: 'dishes' });

  const table = await createClient().get('/tables/{id}', {
    path: { id: 'a/b' },
  });

  expect(table.name).toBe('dishes');
});

it('exposes the field errors of a refusal', async () => {
  server.setResponse(
    'POST /databases',
    new StubError(400, 'invalid_request', 'Invalid.', {
      fields: { name: ['Too short.'] },
    }),
  );

  const error = await createClient()
    .post('/databases', { body: { name: 'a' } })
    .catch(cause => cause);

  expect(error.getFieldErrors()).toEqual([['name', 'Too short.']]);
});

it('rejects with timeout when the server does not answer in time', async () => {
  server.setResponse('GET /databases', () => new Promise(() => {}));

  await expect(
    createClient().get('/databases', { timeoutMs: 20 }),
  ).rejects.toMatchObject({ code: 'timeout' });
});

it('reports the server as unreachable when the connection fails', async () => {
  const onReachabilityChange = jest.fn();
  server.setResponse('GET /databases', LOST_RESPONSE);

  await expect(
    createClient({ onReachabilityChange }).get('/databases'),
  ).rejects.toMatchObject({ code: 'network_error' });
  expect(onReachabilityChange).toHaveBeenCalledWith(false);
});

it('sends no request while the network is disconnected', async () => {
  const api = createClient({ isNetworkConnected: () => false });

  await expect(api.get('/databases')).rejects.toMatchObject({
    code: 'network_error',
  });
  expect(server.getRequests('GET /databases')).toEqual([]);
});

it.each([
  [502, 'network_error'],
  [404, 'unexpected_response'],
])('maps an HTML error page with status %d to %s', (status, code) => {
  expect(parseErrorResponse(status, '<html></html>').code).toBe(code);
});

describe('sendBatch', () => {
  const route = 'POST /databases/shop/batch';

  it('repeats a batch whose response is lost with the same batchId', async () => {
    server.setResponse(
      route,
      jest.fn().mockReturnValueOnce(LOST_RESPONSE).mockReturnValue({}),
    );

    await sendBatch(createClient(), 'shop', { changes: [] });

    const [first, second] = server.getRequests(route);
    expect(second.body).toEqual({ batchId: first.body.batchId, changes: [] });
  });

  it('does not repeat a refused batch', async () => {
    server.setResponse(route, new StubError(400, 'invalid_rows'));

    await expect(
      sendBatch(createClient(), 'shop', { changes: [] }),
    ).rejects.toMatchObject({ code: 'invalid_rows' });
    expect(server.getRequests(route)).toHaveLength(1);
  });
});
