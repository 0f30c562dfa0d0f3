import type { FileEntry } from '../../api/filesApi';
import { getExtension } from '../../utils/filePaths';
import type { CodeLanguage } from '../editor/CodeEditor';
import type { IconName } from '../ui';

const ICONS_BY_EXTENSION: [RegExp, IconName][] = [
  [/^css$/, 'pound'],
  [/^(m?js|json)$/, 'code-braces'],
  [/^(html?|xml)$/, 'code-tags'],
  [/^(txt|md|csv|pdf)$/, 'file-document-outline'],
  [/^(woff2?|[ot]tf)$/, 'format-font'],
  [/^(jpe?g|png|gif|webp|avif|svg)$/, 'image-outline'],
];

const LANGUAGES_BY_MIME_TYPE: Record<string, CodeLanguage> = {
  'application/json': 'javascript',
  'image/svg+xml': 'html',
  'text/css': 'css',
  'text/html': 'html',
  'text/javascript': 'javascript',
};

export function getFileIcon(path: string): IconName {
  const extension = getExtension(path);
  return (
    ICONS_BY_EXTENSION.find(([pattern]) => pattern.test(extension))?.[1] ??
    'file-outline'
  );
}

export function isSvgImage(file: FileEntry): boolean {
  return file.mimeType === 'image/svg+xml';
}

export function getCodeLanguage(file: FileEntry): CodeLanguage {
  return LANGUAGES_BY_MIME_TYPE[file.mimeType] ?? 'text';
}

/** Returns a short name such as "JPEG": an image's actual format, or else the extension. */
export function getFileTypeName(file: FileEntry): string {
  const name = file.isImage
    ? file.mimeType.split(/[/+]/)[1]
    : getExtension(file.path);
  return name.toUpperCase();
}
