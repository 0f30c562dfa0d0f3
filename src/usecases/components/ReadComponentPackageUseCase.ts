import type { DeviceServices, LocalFile } from '../../services/DeviceServices';
import {
  InvalidPackageError,
  MAX_PACKAGE_BYTES,
  type PackageContents,
} from './ComponentPackage';
import { parseJsonPackage } from './parseJsonPackage';
import { readZipPackage } from './readZipPackage';

function isZipFile({ name, mimeType }: LocalFile): boolean {
  return /\.zip$/i.test(name) || mimeType === 'application/zip';
}

/** Reads a zip or JSON package. Every failure is an InvalidPackageError. */
export async function readComponentPackage(
  { archives, files }: Pick<DeviceServices, 'archives' | 'files'>,
  file: LocalFile,
): Promise<PackageContents> {
  if (file.sizeBytes > MAX_PACKAGE_BYTES) {
    throw new InvalidPackageError('tooLarge');
  }
  try {
    return isZipFile(file)
      ? await readZipPackage(archives, file)
      : parseJsonPackage(await files.readText(file), file.name);
  } catch (error) {
    throw error instanceof InvalidPackageError
      ? error
      : new InvalidPackageError('unreadable', file.name);
  }
}
