import { escapeHtml } from './escaping';

export interface DocumentParts {
  locale: string;
  title: string;
  head: string[];
  body: string[];
}

export function buildStyleElement(css: string): string {
  return css.trim() === ''
    ? ''
    : `<style>${css.replace(/<(?=\/style)/gi, '\\3c ')}</style>`;
}

export function buildScriptElement(js: string): string {
  return `<script>${js.replace(/<(?=\/script|!--)/gi, '\\x3c')}</script>`;
}

export function joinLines(lines: string[]): string {
  return lines.filter(line => line !== '').join('\n');
}

export function buildDocument({
  locale,
  title,
  head,
  body,
}: DocumentParts): string {
  return joinLines([
    '<!doctype html>',
    `<html lang="${escapeHtml(locale)}">`,
    '<head>',
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(title)}</title>`,
    ...head,
    '</head>',
    '<body>',
    ...body,
    '</body>',
    '</html>',
  ]);
}
