import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../DeviceServices';

const { fs } = ReactNativeBlobUtil;

/** Each temporary file has its own directory below this one, so that it can keep its name. */
const ROOT_DIRECTORY = `${fs.dirs.CacheDir}/temporary-files`;
const FILE_SCHEME = 'file://';

/** The pickers use percent-encoded URIs; the file system and zip libraries take plain paths. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Never rejects: whatever remains is removed at the next launch or by the system. */
export async function deletePath(path: string): Promise<void> {
  await fs.unlink(path).catch(() => undefined);
}

export function deleteAllTemporaryFiles(): Promise<void> {
  return deletePath(ROOT_DIRECTORY);
}

export async function deleteTemporaryFile(file: LocalFile): Promise<void> {
  const path = convertUriToPath(file.uri);
  // Unlinking a content:// URI would delete the user's own document.
  if (path.startsWith(`${ROOT_DIRECTORY}/`)) {
    await deletePath(getParentDirectory(path));
  }
}

async function createTemporaryDirectory(): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${createUuid()}`;
  await fs.mkdir(directory);
  return directory;
}

/** Calls `operation` with an empty directory that is deleted afterwards. */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory();
  try {
    return await operation(directory);
  } finally {
    await deletePath(directory);
  }
}

/** Returns the file that `writeContent` creates at the path that it is given. */
export async function createTemporaryFile(
  fileName: string,
  mimeType: string,
  writeContent: (path: string) => Promise<unknown>,
): Promise<LocalFile> {
  const name = fileName.replace(/[/\\]/g, '_');
  const directory = await createTemporaryDirectory();
  const path = `${directory}/${name}`;
  try {
    await writeContent(path);
    const { size } = await fs.stat(path);
    return { uri: convertPathToUri(path), name, mimeType, sizeBytes: size };
  } catch (error) {
    await deletePath(directory);
    throw error;
  }
}

/** Takes ownership of the file that a library wrote at `uri`. */
export function moveToTemporaryFile(
  uri: string,
  fileName: string,
  mimeType: string,
): Promise<LocalFile> {
  return createTemporaryFile(fileName, mimeType, path =>
    fs.mv(convertUriToPath(uri), path),
  );
}
