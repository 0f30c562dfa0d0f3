import type { DeviceServices } from '../../services/DeviceServices';
import { MANIFEST_FILE_NAME, type ComponentPackage } from './ComponentPackage';

export type PackageFormat = 'zip' | 'json';

function formatJson(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Opens the system's save dialog. Resolves to false when the user cancels. */
export async function exportComponentPackage(
  { archives, files }: Pick<DeviceServices, 'archives' | 'files'>,
  { name, html, css, js, sql }: ComponentPackage,
  format: PackageFormat,
): Promise<boolean> {
  const fileName = `${name}.${format}`;
  const file =
    format === 'json'
      ? await files.createTextFile({
          fileName,
          mimeType: 'application/json',
          text: formatJson({ manifest: { name }, html, css, js, sql }),
        })
      : await archives.createArchive(fileName, {
          [MANIFEST_FILE_NAME]: formatJson({ name }),
          'component.html': html,
          'component.css': css,
          'component.js': js,
          ...(sql && { 'component.sql': sql }),
        });
  try {
    return await files.saveFile(file);
  } finally {
    await files.deleteFile(file);
  }
}
