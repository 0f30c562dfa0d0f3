/** Serves the browser preview with hot reloading or, with `--static`, as a production build. */
import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';
import { createViteConfig } from './createViteConfig';

async function serveStaticBuild() {
  const config = createViteConfig('production');
  await build(config);
  return preview(config);
}

async function serveSources() {
  const server = await createServer(createViteConfig('development'));
  return server.listen();
}

const { values } = parseArgs({ options: { static: { type: 'boolean' } } });
const startServer = values.static ? serveStaticBuild : serveSources;

startServer().then(
  server => server.printUrls(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
