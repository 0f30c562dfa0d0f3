import type { Document } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

/** The template's own text passes through unchanged; `insertValues` escapes everything else. */
const VERBATIM = { decodeEntities: false };

export function parseFragment(html: string): Document {
  return parseDocument(html, VERBATIM);
}

export function serializeFragment(fragment: Document): string {
  return DomUtils.getInnerHTML(fragment, VERBATIM);
}

/** Decodes text from a fragment, which keeps its character references as the template wrote them. */
export function decodeHtml(html: string): string {
  return DomUtils.textContent(parseDocument(html.replaceAll('<', '&lt;')));
}
