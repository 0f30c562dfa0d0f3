import type {
  ArchiveEntry,
  Archives,
  LocalFile,
} from '../../services/DeviceServices';
import {
  InvalidPackageError,
  MANIFEST_FILE_NAME,
  MAX_ENTRY_COUNT,
  MAX_PACKAGE_BYTES,
  PACKAGE_PARTS,
  validatePackage,
  type PackageContents,
  type PackagePart,
} from './ComponentPackage';
import { parseJsonObject, validateText } from './packageText';

/** Matches what file managers add to an archive. */
const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

function validateLimits(entries: ArchiveEntry[]): void {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new InvalidPackageError('tooManyEntries');
  }
  const unpackedBytes = entries.reduce(
    (sum, entry) => sum + entry.sizeBytes,
    0,
  );
  if (unpackedBytes > MAX_PACKAGE_BYTES) {
    throw new InvalidPackageError('tooLarge');
  }
}

/** Returns the top-level directory that holds every path, with its separator, or the empty string. */
function findRootDirectory(paths: string[]): string {
  const directory = paths[0]?.match(/^[^/\\]+[/\\]/)?.[0] ?? '';
  return paths.every(path => path.startsWith(directory)) ? directory : '';
}

/** Returns the path that the manifest gives for `part`, or else the only one with its extension. */
function findPartPath(
  part: PackagePart,
  manifest: Record<string, unknown>,
  paths: string[],
): string | undefined {
  const declaredPath = manifest[part];
  if (declaredPath === undefined) {
    const candidates = paths.filter(path =>
      path.toLowerCase().endsWith(`.${part}`),
    );
    if (candidates.length > 1) {
      throw new InvalidPackageError('ambiguousFile', part);
    }
    return candidates[0];
  }
  if (typeof declaredPath !== 'string') {
    throw new InvalidPackageError('notText', part);
  }
  const path = declaredPath.replace(/^\.\//, '');
  if (!paths.includes(path)) {
    throw new InvalidPackageError('missingFile', path);
  }
  return path;
}

/** Checks the limits on the archive's directory, then unpacks only the files that are imported. */
export async function readZipPackage(
  archives: Archives,
  archive: LocalFile,
): Promise<PackageContents> {
  const entries = (await archives.listEntries(archive)).filter(
    entry => !SYSTEM_FILE_PATTERN.test(entry.path),
  );
  validateLimits(entries);

  const rootDirectory = findRootDirectory(entries.map(entry => entry.path));
  const paths = entries.map(entry => entry.path.slice(rootDirectory.length));
  const readEntries = (relativePaths: string[]) =>
    archives.readTextEntries(
      archive,
      relativePaths.map(path => rootDirectory + path),
    );

  if (!paths.includes(MANIFEST_FILE_NAME)) {
    throw new InvalidPackageError('missingFile', MANIFEST_FILE_NAME);
  }
  const [manifestText] = await readEntries([MANIFEST_FILE_NAME]);
  const manifest = parseJsonObject(manifestText, MANIFEST_FILE_NAME);

  const sourceFiles = PACKAGE_PARTS.flatMap(part => {
    const path = findPartPath(part, manifest, paths);
    return path === undefined ? [] : [{ path, part }];
  });
  if (!sourceFiles.some(file => file.part === 'html')) {
    throw new InvalidPackageError('missingHtml');
  }

  const sourcePaths = sourceFiles.map(file => file.path);
  const texts = await readEntries(sourcePaths);
  const sources = sourceFiles.map(({ part, path }, index) => [
    part,
    validateText(texts[index], path),
  ]);
  const otherFiles = paths
    .filter(path => path !== MANIFEST_FILE_NAME && !sourcePaths.includes(path))
    .map(path => ({ path, part: null }));

  return {
    component: validatePackage({
      name: manifest.name,
      ...Object.fromEntries(sources),
    }),
    files: [...sourceFiles, ...otherFiles],
  };
}
