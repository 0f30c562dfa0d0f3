import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry } from '../src/services/DeviceServices';

export function listZipEntries(bytes: Uint8Array): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  // A filter that rejects every entry visits the central directory and inflates nothing.
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      entries.push({ path: name, sizeBytes: originalSize });
      return false;
    },
  });
  return entries.filter(entry => !entry.path.endsWith('/'));
}

export function readZipTextEntries(
  bytes: Uint8Array,
  paths: string[],
): string[] {
  const contentByPath = unzipSync(bytes, {
    filter: entry => paths.includes(entry.name),
  });
  return paths.map(path => strFromU8(contentByPath[path]));
}

export function createZip(
  textByPath: Record<string, string>,
): Uint8Array<ArrayBuffer> {
  const entries = Object.entries(textByPath).map(
    ([path, text]) => [path, strToU8(text)] as const,
  );
  return new Uint8Array(zipSync(Object.fromEntries(entries)));
}
