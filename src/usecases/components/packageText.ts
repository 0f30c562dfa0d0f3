import { z } from 'zod';
import { InvalidPackageError } from './ComponentPackage';

const jsonObjectSchema = z.record(z.string(), z.unknown());

/** Returns `text` without its byte order mark, or throws if its file was not UTF-8. */
export function validateText(text: string, fileName: string): string {
  // Decoding other encodings as UTF-8 yields replacement or NUL characters.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new InvalidPackageError('notUtf8', fileName);
  }
  return text.replace(/^\uFEFF/, '');
}

export function parseJsonObject(
  text: string,
  fileName: string,
): Record<string, unknown> {
  const json = validateText(text, fileName);
  try {
    return jsonObjectSchema.parse(JSON.parse(json));
  } catch {
    throw new InvalidPackageError('notJsonObject', fileName);
  }
}
