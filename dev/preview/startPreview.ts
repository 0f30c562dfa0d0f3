/** Serves the browser preview with hot reloading or, with `--static`, as a production build. */
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import express from 'express';
import { build, createServer } from 'vite';
import { loadEnvironment, LOOPBACK_HOST } from '../environment';
import { createViteConfig, OUTPUT_DIRECTORY } from './createViteConfig';

/** Vite's own static server compresses the bundle for every request, which takes longer than running it. */
async function serveStaticBuild(): Promise<void> {
  await build(createViteConfig('production'));
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .listen(loadEnvironment().previewPort, LOOPBACK_HOST);
  await once(server, 'listening');
}

async function serveSources(): Promise<void> {
  const server = await createServer(createViteConfig('development'));
  await server.listen();
  server.printUrls();
}

const { values } = parseArgs({ options: { static: { type: 'boolean' } } });
const startServer = values.static ? serveStaticBuild : serveSources;

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
