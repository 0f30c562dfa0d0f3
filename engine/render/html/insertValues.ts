import { isComment, isDirective, isTag, isText } from 'domhandler';
import type { Element, ParentNode } from 'domhandler';

import { hasPlaceholder } from '../template/Placeholders';
import type { Placeholders } from '../template/Placeholders';
import {
  escapeCss,
  escapeCssUrl,
  escapeHtml,
  escapeJavaScript,
  escapeUrlComponent,
} from './escaping';
import { decodeHtml, parseFragment, serializeFragment } from './fragments';

const URL_ATTRIBUTES = new Set([
  'action',
  'data',
  'formaction',
  'href',
  'src',
  'xlink:href',
]);
const SVG_ANIMATION_ELEMENTS = new Set(['animate', 'set']);
/** Event handlers, and the attributes that Alpine.js, Vue and htmx evaluate. */
const SCRIPT_ATTRIBUTE_PATTERN = /^(on|@|:|x-|v-|hx-on)/;
const SCRIPT_URL_PATTERN = /^(javascript|vbscript):/i;
const DOCUMENT_DATA_URL_PATTERN = /^data:[^,]*(html|script|xml)/i;
const UNQUOTED_CSS_URL_PATTERN = /(url\([^"'()]*\))/i;

function isExecutableUrl(element: Element, url: string): boolean {
  // Browsers ignore control characters and spaces around a URL, and line breaks inside it.
  const visibleText = decodeHtml(url).replace(/[^!-\uffff]/g, '');
  return (
    SCRIPT_URL_PATTERN.test(visibleText) ||
    (element.name !== 'img' && DOCUMENT_DATA_URL_PATTERN.test(visibleText))
  );
}

/** An SVG animation can assign each of its semicolon-separated values to a link's `href`. */
function isExecutableAnimation(element: Element, values: string): boolean {
  return (
    SVG_ANIMATION_ELEMENTS.has(element.name) &&
    values.split(';').some(value => isExecutableUrl(element, value))
  );
}

function fillCss(css: string, placeholders: Placeholders): string {
  return css
    .split(UNQUOTED_CSS_URL_PATTERN)
    .map(part =>
      placeholders.fill(
        part,
        UNQUOTED_CSS_URL_PATTERN.test(part) ? escapeCssUrl : escapeCss,
      ),
    )
    .join('');
}

function fillAttribute(
  name: string,
  value: string,
  placeholders: Placeholders,
): string {
  if (name === 'style') {
    return fillCss(value, placeholders);
  }
  return placeholders.fill(
    value,
    SCRIPT_ATTRIBUTE_PATTERN.test(name) ? escapeJavaScript : escapeHtml,
  );
}

/** A value after the template's own `?` is one parameter, whatever `&`, `#` or `+` it contains. */
function fillUrl(url: string, placeholders: Placeholders): string {
  const [address] = url.split('?', 1);
  return (
    placeholders.fill(address, escapeHtml) +
    placeholders.fill(url.slice(address.length), escapeUrlComponent)
  );
}

/** `srcdoc` holds a document of its own, with its own attributes and scripts. */
function fillSourceDocument(
  source: string,
  placeholders: Placeholders,
): string {
  const fragment = parseFragment(decodeHtml(source));
  insertValues(fragment, placeholders);
  return escapeHtml(serializeFragment(fragment));
}

function insertAttributeValues(
  element: Element,
  placeholders: Placeholders,
): void {
  const { attribs } = element;
  for (const [name, value] of Object.entries(attribs)) {
    if (hasPlaceholder(name)) {
      // A value can name only an attribute without content, as in `<input {{state}}>`.
      delete attribs[name];
      const filledName = placeholders.fill(name, escapeHtml);
      if (value === '' && /^[a-z][\w-]*$/i.test(filledName)) {
        attribs[filledName] ??= '';
      }
    } else if (hasPlaceholder(value) && URL_ATTRIBUTES.has(name)) {
      attribs[name] = fillUrl(value, placeholders);
      if (isExecutableUrl(element, attribs[name])) {
        delete attribs[name];
      }
    } else if (hasPlaceholder(value) && name === 'srcdoc') {
      attribs[name] = fillSourceDocument(value, placeholders);
    } else if (hasPlaceholder(value)) {
      attribs[name] = fillAttribute(name, value, placeholders);
      if (isExecutableAnimation(element, attribs[name])) {
        delete attribs[name];
      }
    }
  }
}

function fillText(
  text: string,
  parent: ParentNode,
  placeholders: Placeholders,
): string {
  const parentName = isTag(parent) ? parent.name : null;
  if (parentName === 'script') {
    return placeholders.fill(text, escapeJavaScript);
  }
  if (parentName === 'style') {
    return fillCss(text, placeholders);
  }
  // In `<{{email}}>`, the template's own `<` would otherwise turn the value into a tag.
  return placeholders.fill(text.replaceAll('<', '&lt;'), escapeHtml, true);
}

/** Replaces the placeholders below `parent`, escaping each value for the position that it is in. */
export function insertValues(
  parent: ParentNode,
  placeholders: Placeholders,
): void {
  for (const node of parent.children) {
    if (isTag(node)) {
      node.name = placeholders.fill(node.name, () => '');
      insertAttributeValues(node, placeholders);
      insertValues(node, placeholders);
    } else if (isText(node)) {
      node.data = fillText(node.data, parent, placeholders);
    } else if (isComment(node) || isDirective(node)) {
      node.data = placeholders.fill(node.data, escapeHtml);
    }
  }
}
