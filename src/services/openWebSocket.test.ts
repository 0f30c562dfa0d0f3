import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { openWebSocket } from './openWebSocket';

let server: WebSocketServer;

beforeEach(async () => {
  globalThis.WebSocket = WebSocket;
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
});

afterEach(() => {
  server.clients.forEach(client => client.terminate());
  server.close();
});

function connectToServer(listeners) {
  return openWebSocket(`ws://127.0.0.1:${server.address().port}`, {
    onOpen() {},
    onMessage() {},
    onClose() {},
    ...listeners,
  });
}

it('sends and receives text', async () => {
  server.on('connection', peer =>
    peer.on('message', data => peer.send(`${data} received`)),
  );

  const reply = await new Promise(resolve => {
    const socket = connectToServer({
      onOpen: () => socket.send('ping'),
      onMessage: resolve,
    });
  });

  expect(reply).toBe('ping received');
});

it("reports the server's close code", async () => {
  server.on('connection', peer => peer.close(4401));

  const code = await new Promise(resolve =>
    connectToServer({ onClose: resolve }),
  );

  expect(code).toBe(4401);
});
