import type { Document } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

/** The template's own text passes through unchanged; `insertValues` escapes everything else. */
const VERBATIM = { decodeEntities: false };

/** Exported SVG icons often have these. The parser leaves them open, which hides the shapes that follow. */
const EMPTY_SVG_LABEL_PATTERN = /<(title|desc)\s*\/>/gi;

export function parseFragment(html: string): Document {
  return parseDocument(
    html.replace(EMPTY_SVG_LABEL_PATTERN, '<$1></$1>'),
    VERBATIM,
  );
}

export function serializeFragment(fragment: Document): string {
  return DomUtils.getInnerHTML(fragment, VERBATIM);
}

/** Decodes text from a fragment, which keeps its character references as the template wrote them. */
export function decodeHtml(html: string): string {
  return DomUtils.textContent(parseDocument(html.replaceAll('<', '&lt;')));
}
