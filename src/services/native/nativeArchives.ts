import ReactNativeBlobUtil from 'react-native-blob-util';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveEntry, Archives, LocalFile } from '../DeviceServices';
import {
  convertUriToPath,
  createTemporaryFile,
  runInTemporaryDirectory,
} from './temporaryFiles';

const { fs } = ReactNativeBlobUtil;

async function listEntries(archive: LocalFile): Promise<ArchiveEntry[]> {
  const entries = await listContents(convertUriToPath(archive.uri));
  return entries
    .filter(entry => !entry.isDirectory)
    .map(({ path, size }) => ({ path, sizeBytes: size }));
}

async function readTextEntries(
  archive: LocalFile,
  paths: string[],
): Promise<string[]> {
  const entries = await listEntries(archive);

  async function readEntry(directory: string, path: string): Promise<string> {
    const declaredSize = entries.find(entry => entry.path === path)?.sizeBytes;
    const { size } = await fs.stat(`${directory}/${path}`);
    // Callers enforce their limits on the declared sizes.
    if (size !== declaredSize) {
      throw new Error(
        `Entry ${path} has ${size} bytes but declares ${declaredSize}.`,
      );
    }
    return fs.readFile(`${directory}/${path}`, 'utf8');
  }

  return runInTemporaryDirectory(async directory => {
    await unzip(convertUriToPath(archive.uri), directory, { entries: paths });
    return Promise.all(paths.map(path => readEntry(directory, path)));
  });
}

function createArchive(
  fileName: string,
  textByFileName: Record<string, string>,
): Promise<LocalFile> {
  return runInTemporaryDirectory(async directory => {
    for (const [name, text] of Object.entries(textByFileName)) {
      await fs.writeFile(`${directory}/${name}`, text, 'utf8');
    }
    return createTemporaryFile(fileName, 'application/zip', path =>
      zip(directory, path),
    );
  });
}

export const nativeArchives: Archives = {
  listEntries,
  readTextEntries,
  createArchive,
};
