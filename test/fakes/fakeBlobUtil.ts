/** Stands in for react-native-blob-util on a real temporary directory. Like the library, it takes plain paths. */
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import * as fileSystem from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

const cacheDirectory = mkdtempSync(join(tmpdir(), 'rowpress-cache-'));

/** Configure this mock with the response that a download receives. */
export const sendDownloadRequest = jest.fn(
  async (_method: string, _url: string, _headers: object) => ({
    status: 200,
    body: '',
  }),
);

/** Writes a file as a picker library would, and returns its percent-encoded URI. */
export async function writeCacheFile(relativePath: string, text: string) {
  const path = join(cacheDirectory, relativePath);
  await fileSystem.mkdir(dirname(path), { recursive: true });
  await fileSystem.writeFile(path, text);
  return pathToFileURL(path).href;
}

export function listCacheFileNames(): string[] {
  return readdirSync(cacheDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

beforeEach(() => fileSystem.mkdir(cacheDirectory, { recursive: true }));
afterEach(() => rmSync(cacheDirectory, { recursive: true }));

export default {
  fs: {
    dirs: { CacheDir: cacheDirectory },
    mkdir: (path: string) => fileSystem.mkdir(path, { recursive: true }),
    unlink: jest.fn((path: string) => fileSystem.rm(path, { recursive: true })),
    mv: fileSystem.rename,
    stat: fileSystem.stat,
    readFile: fileSystem.readFile,
    writeFile: fileSystem.writeFile,
  },
  config: ({ path }: { path: string }) => ({
    async fetch(method: string, url: string, headers: object) {
      const { status, body } = await sendDownloadRequest(method, url, headers);
      await fileSystem.writeFile(path, body);
      return { info: () => ({ status }) };
    },
  }),
};
