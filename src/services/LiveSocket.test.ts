import { FakeNetwork } from '../../test/fakes/FakeNetwork';
import {
  LiveSocket,
  PING_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from './LiveSocket';

const ABNORMAL_CLOSE_CODE = 1006;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

function createReadySocket() {
  const network = new FakeNetwork();
  const callbacks = {
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const socket = new LiveSocket({
    network,
    serverUrl: 'https://example.com',
    token: 'secret',
    ...callbacks,
  });
  socket.setEnabled(true);
  const [connection] = network.sockets;
  connection.listeners.onOpen();
  connection.listeners.onMessage('{"type":"ready","revisions":{}}');
  return { network, socket, connection, ...callbacks };
}

function measureReconnectionDelay(network: FakeNetwork) {
  const startTime = Date.now();
  network.sockets.at(-1).listeners.onClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

it('sends the token in the first message and not in the URL', () => {
  const { connection } = createReadySocket();

  expect(connection.url).toBe('wss://example.com/ws');
  expect(connection.sentMessages).toEqual([
    '{"type":"authenticate","token":"secret"}',
  ]);
});

it('doubles the delay after each failed reconnection', () => {
  const { network } = createReadySocket();

  const delays = Array.from({ length: 3 }, () =>
    measureReconnectionDelay(network),
  );

  expect(delays).toEqual([500, 1000, 2000]);
});

it('varies the reconnection delay at random', () => {
  const { network } = createReadySocket();
  jest.mocked(Math.random).mockReturnValue(0);

  expect(measureReconnectionDelay(network)).toBe(250);
});

it('replaces a connection that does not answer a ping', () => {
  const { network, connection } = createReadySocket();

  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 500);

  expect(connection.isClosed).toBe(true);
  expect(network.sockets).toHaveLength(2);
});

it('keeps a connection that answers a ping', () => {
  const { connection } = createReadySocket();

  jest.advanceTimersByTime(PING_INTERVAL_MS);
  connection.listeners.onMessage('{"type":"pong","revisions":{}}');
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(connection.isClosed).toBe(false);
});

it('stays closed while disabled', () => {
  const { network, socket, connection } = createReadySocket();

  socket.setEnabled(false);
  jest.runAllTimers();

  expect(connection.isClosed).toBe(true);
  expect(network.sockets).toHaveLength(1);
});

it('reports a revoked token instead of reconnecting', () => {
  const { network, connection, onUnauthorized } = createReadySocket();

  connection.listeners.onClose(4401);
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(network.sockets).toHaveLength(1);
});
