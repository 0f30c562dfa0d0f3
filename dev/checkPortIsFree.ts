import { once } from 'node:events';
import { createServer } from 'node:net';

/** Rejects with a message that names `variableName` if nothing can listen on `host` and `port`. */
export async function checkPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop that process, or set ${variableName}.`
        : `Cannot listen on ${host}:${port} (${code}). Check ROWPRESS_HOST and ${variableName}.`,
    );
  }
  await once(server.close(), 'close');
}
