import type { Root } from 'postcss';
import CssSyntaxError from 'postcss/lib/css-syntax-error';
import parse from 'postcss/lib/parse';

import { EngineError } from '../../protocol/EngineError';
import { rewriteUrls } from './rewriteUrls';
import type { UrlOptions } from './rewriteUrls';
import { scopeKeyframes } from './scopeKeyframes';
import { scopeSelectors } from './scopeSelectors';

function parseStyleSheet(css: string): Root {
  try {
    // Without `prev: false`, postcss follows a `sourceMappingURL` comment.
    return parse(css, { map: { prev: false } }) as Root;
  } catch (error) {
    if (error instanceof CssSyntaxError) {
      throw new EngineError('css_error', `${error.reason}.`, {
        line: error.line,
      });
    }
    throw error;
  }
}

/** Rewrites the file paths in `css` to URLs and, unless `options.scope` is empty, scopes its rules. */
export function compileCss(
  css: string,
  options: UrlOptions & { keepsKeyframeNames?: boolean },
): string {
  const styleSheet = parseStyleSheet(css);
  rewriteUrls(styleSheet, options);
  if (options.scope) {
    scopeSelectors(styleSheet, options.scope);
    if (!options.keepsKeyframeNames) {
      scopeKeyframes(styleSheet, options.scope);
    }
  }
  return styleSheet.toString();
}
