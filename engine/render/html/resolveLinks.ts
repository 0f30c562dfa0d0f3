import type { Document } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { resolveReference } from '../references';

export interface PageAddress {
  /** The path of the site's home page without a trailing slash: `/s/my-cafe`, or empty. */
  basePath: string;
  pagePath: string;
}

const LINK_ATTRIBUTES = new Map([
  ['a', 'href'],
  ['area', 'href'],
  ['form', 'action'],
]);

/**
 * Makes each link within the site an absolute path, so that it works wherever the site is mounted
 * and whether or not the current address ends with a slash.
 */
export function resolveLinks(
  fragment: Document,
  { basePath, pagePath }: PageAddress,
): void {
  for (const element of DomUtils.findAll(
    ({ name }) => LINK_ATTRIBUTES.has(name),
    fragment.children,
  )) {
    const attribute = LINK_ATTRIBUTES.get(element.name)!;
    const reference = resolveReference(
      element.attribs[attribute] ?? '',
      pagePath,
    );
    if (reference) {
      const prefix = `${reference.path}/`.startsWith(`${basePath}/`)
        ? ''
        : basePath;
      element.attribs[attribute] =
        prefix + reference.path + reference.query + reference.fragment;
    }
  }
}
