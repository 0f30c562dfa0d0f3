import { z } from 'zod';
import {
  PACKAGE_PARTS,
  validatePackage,
  type PackageContents,
} from './ComponentPackage';
import { parseJsonObject } from './packageText';

const manifestSchema = z.object({ name: z.string() });

export function parseJsonPackage(
  text: string,
  fileName: string,
): PackageContents {
  const fields = parseJsonObject(text, fileName);
  const manifest = manifestSchema.safeParse(fields.manifest).data;
  const component = validatePackage({ ...fields, ...manifest });
  const files = PACKAGE_PARTS.filter(
    part => part === 'html' || component[part],
  ).map(part => ({ path: part, part }));
  return { component, files };
}
