import { once } from 'node:events';
import { createServer } from 'node:net';
import { checkPortIsFree } from './checkPortIsFree';

it('names the variable of a port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  const check = checkPortIsFree('127.0.0.1', port, 'API_PORT').finally(() =>
    server.close(),
  );

  await expect(check).rejects.toThrow(
    `Port ${port} is in use. Stop that process, or set API_PORT.`,
  );
});

it('accepts a free port', async () => {
  await expect(
    checkPortIsFree('127.0.0.1', 0, 'API_PORT'),
  ).resolves.toBeUndefined();
});
