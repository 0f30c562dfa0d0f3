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

function parseJsonFile(json: string, fileName: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new InvalidPackageError(
      'invalidJson',
      `${fileName}: ${(error as SyntaxError).message}`,
    );
  }
}

export function parseJsonObject(
  text: string,
  fileName: string,
): Record<string, unknown> {
  const value = parseJsonFile(validateText(text, fileName), fileName);
  const result = jsonObjectSchema.safeParse(value);
  if (!result.success) {
    throw new InvalidPackageError('notJsonObject', fileName);
  }
  return result.data;
}
