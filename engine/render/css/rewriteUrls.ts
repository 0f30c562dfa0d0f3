import type { AtRule, Declaration, Root } from 'postcss';
import parseValue from 'postcss-value-parser';
import type { Node } from 'postcss-value-parser';

import { addStyleSheetScope } from '../fileUrls';
import type { FileUrlResolver } from '../fileUrls';
import { resolveReference } from '../references';

export interface UrlOptions {
  /** The path that relative URLs resolve against. */
  path: string;
  /** The scope for imported style sheets, or empty. */
  scope: string;
  resolveFileUrl: FileUrlResolver;
}

const IMAGE_SET_PATTERN = /^(-webkit-)?image-set$/i;
const ESCAPED_PUNCTUATION_PATTERN = /\\(\W)/g;

/** Returns the nodes whose value is a URL. `image-set()` and `@import` also take bare strings. */
function findUrlNodes(nodes: Node[], acceptsStrings: boolean): Node[] {
  return nodes.flatMap(node => {
    if (node.type !== 'function') {
      return acceptsStrings && node.type === 'string' ? [node] : [];
    }
    if (node.value.toLowerCase() === 'url') {
      return node.nodes.slice(0, 1);
    }
    return findUrlNodes(node.nodes, IMAGE_SET_PATTERN.test(node.value));
  });
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path).normalize();
  } catch {
    // A file name can contain a literal percent sign.
    return path.normalize();
  }
}

function rewriteValue(
  value: string,
  owner: AtRule | Declaration,
  options: UrlOptions,
): string {
  const parsedValue = parseValue(value);
  for (const node of findUrlNodes(parsedValue.nodes, owner.type === 'atrule')) {
    const reference = resolveReference(
      node.value.replace(ESCAPED_PUNCTUATION_PATTERN, '$1'),
      options.path,
    );
    if (reference) {
      const path = decodePath(reference.path);
      const url = options.resolveFileUrl(
        path,
        owner.source?.start?.line ?? null,
      );
      if (url !== undefined) {
        node.value =
          addStyleSheetScope(url, path, options.scope) + reference.fragment;
      }
    }
  }
  return parsedValue.toString();
}

/** Replaces the file paths in `url()`, `image-set()` and `@import` with the files' URLs. */
export function rewriteUrls(styleSheet: Root, options: UrlOptions): void {
  styleSheet.walkAtRules(/^import$/i, rule => {
    rule.params = rewriteValue(rule.params, rule, options);
  });
  styleSheet.walkDecls(declaration => {
    if (/(url|image-set)\(/i.test(declaration.value)) {
      declaration.value = rewriteValue(declaration.value, declaration, options);
    }
  });
}
