import type { ResultColumn } from '../../../engine/protocol/statements';
import type { FileEntry } from '../../api/filesApi';
import type { PageFields } from '../../api/sitesApi';
import { escapeHtml } from '../../../engine/render/html/escaping';

type SnippetFile = Pick<FileEntry, 'path' | 'isImage'>;

export function createCellMarkup({
  name,
  type,
}: Pick<ResultColumn, 'name' | 'type'>): string {
  const tag = `{{${name}}}`;
  switch (type) {
    case 'image':
    case 'fsimage':
      return `{{#${name}}}<img src="${tag}" alt="" width="64">{{/${name}}}`;
    case 'file':
    case 'url':
      return `{{#${name}}}<a href="${tag}">${escapeHtml(name)}</a>{{/${name}}}`;
    default:
      return tag;
  }
}

/** Returns a template that prints `columns` for each row of the bound query. */
export function createTableSnippet(columns: ResultColumn[]): string {
  return [
    '<table>',
    '  <tr>',
    ...columns.map(column => `    <th>${escapeHtml(column.name)}</th>`),
    '  </tr>',
    '  {{#rows}}',
    '  <tr>',
    ...columns.map(column => `    <td>${createCellMarkup(column)}</td>`),
    '  </tr>',
    '  {{/rows}}',
    '</table>',
    '',
  ].join('\n');
}

export function createHtmlFileSnippet({ path, isImage }: SnippetFile): string {
  const url = `{{#fileUrl}}${path}{{/fileUrl}}`;
  if (isImage) {
    return `<img src="${url}" alt="">`;
  }
  if (path.endsWith('.css')) {
    return `<link rel="stylesheet" href="${url}">`;
  }
  if (path.endsWith('.js')) {
    return `<script src="${url}"></script>`;
  }
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return `<a href="${url}">${escapeHtml(fileName)}</a>`;
}

export function createCssFileSnippet({ path }: SnippetFile): string {
  const url = `url(${JSON.stringify(path)})`;
  return path.endsWith('.css') ? `@import ${url};\n` : url;
}

export function createLinkSnippet({ path, title }: PageFields): string {
  return `<a href="${path}">${escapeHtml(title || path)}</a>`;
}
