import { EngineError } from '../protocol/EngineError';
import type {
  StyleSheetRequest,
  StyleSheetResult,
} from '../protocol/rendering';
import { compileCss } from './css/compileCss';
import { getScope } from './scope';

/** Prepares an uploaded style sheet for a browser. */
export function rewriteStyleSheet(
  request: StyleSheetRequest,
): StyleSheetResult {
  const filePaths = new Set<string>();
  try {
    const css = compileCss(request.css, {
      path: request.path,
      scope: getScope(request.scope),
      // The importing component refers to these animations by their original names.
      keepsKeyframeNames: true,
      resolveFileUrl: path => {
        filePaths.add(path);
        return request.fileUrls[path];
      },
    });
    return { css, filePaths: [...filePaths] };
  } catch (error) {
    if (error instanceof EngineError) {
      // Browsers recover from syntax errors, but rules that cannot be scoped must not apply.
      return {
        css: request.scope ? '' : request.css,
        filePaths: [],
        syntaxError: error.toJSON(),
      };
    }
    throw error;
  }
}
