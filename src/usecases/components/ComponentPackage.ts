import { z } from 'zod';
import { isValidComponentName } from '../../utils/componentName';

export const MAX_PACKAGE_BYTES = 5 * 1024 * 1024;
export const MAX_ENTRY_COUNT = 50;
export const MANIFEST_FILE_NAME = 'manifest.json';

/** Each is a JSON package's key and the extension of a zip package's file. */
export const PACKAGE_PARTS = ['html', 'css', 'js', 'sql'] as const;
export type PackagePart = (typeof PACKAGE_PARTS)[number];

export interface ComponentPackage extends Record<PackagePart, string> {
  name: string;
}

export interface PackageFile {
  path: string;
  /** Null for a file that the import leaves out. */
  part: PackagePart | null;
}

export interface PackageContents {
  component: ComponentPackage;
  files: PackageFile[];
}

export type InvalidPackageReason =
  | 'tooLarge'
  | 'tooManyEntries'
  | 'unreadable'
  | 'notUtf8'
  | 'invalidJson'
  | 'notJsonObject'
  | 'missingFile'
  | 'ambiguousFile'
  | 'invalidName'
  | 'missingHtml'
  | 'notText'
  | 'sourceTooLarge';

export class InvalidPackageError extends Error {
  readonly reason: InvalidPackageReason;
  /** The file name or key that `reason` applies to. For `invalidJson`, also the parser's message. */
  readonly subject: string;

  constructor(reason: InvalidPackageReason, subject = '') {
    super(`Invalid component package: ${reason} ${subject}`.trim());
    this.name = 'InvalidPackageError';
    this.reason = reason;
    this.subject = subject;
  }
}

/** The server counts bytes. Counting characters refuses early only what it would refuse too. */
const MAX_SOURCE_LENGTH = 256 * 1024;

const sourceSchema = z.string().max(MAX_SOURCE_LENGTH);
const optionalSourceSchema = sourceSchema
  .nullish()
  .transform(text => text ?? '');

const packageSchema = z.object({
  name: z
    .string()
    .transform(name => name.replace(/\s+/g, ' ').trim())
    .refine(isValidComponentName),
  html: sourceSchema,
  css: optionalSourceSchema,
  js: optionalSourceSchema,
  sql: optionalSourceSchema,
});

/** Throws an InvalidPackageError for the first field that is missing or malformed. */
export function validatePackage(
  fields: Record<string, unknown>,
): ComponentPackage {
  const result = packageSchema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const key = String(issue.path[0]);
  if (key === 'name') {
    throw new InvalidPackageError('invalidName');
  }
  if (fields[key] === undefined) {
    throw new InvalidPackageError('missingHtml');
  }
  throw new InvalidPackageError(
    issue.code === 'too_big' ? 'sourceTooLarge' : 'notText',
    key,
  );
}
