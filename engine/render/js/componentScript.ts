import { parse } from 'acorn';
import type { Program } from 'acorn';

import { EngineError } from '../../protocol/EngineError';
import type { ComponentSource } from '../../protocol/rendering';
import { getRootSelector, getScope } from '../scope';

/**
 * The user's code starts on the wrapper's first line, so line numbers are the user's own. The inner
 * block lets that code declare its own `root`.
 */
function wrapInFunction(js: string): string {
  return `(function (root) { { ${js}\n} })`;
}

/** Parses a component's `js`. Throws an EngineError with the line of the first syntax error. */
export function parseScript(js: string): Program {
  try {
    return parse(js, {
      ecmaVersion: 'latest',
      allowReturnOutsideFunction: true,
      allowHashBang: false,
    });
  } catch (error) {
    const match =
      error instanceof SyntaxError &&
      /^(.*) \((\d+):\d+\)$/s.exec(error.message);
    if (!match) {
      throw error;
    }
    throw new EngineError('script_error', `${match[1]}.`, {
      line: Number(match[2]),
    });
  }
}

/**
 * Returns a script that runs the component's JS once for each of its roots below the script's
 * parent, which is the page's body or the embed's container.
 */
export function buildComponentScript(component: ComponentSource): string {
  const roots = `document.currentScript.parentNode.querySelectorAll('${getRootSelector(getScope(component.id))}')`;
  // Throwing from a timer reports the error without stopping the remaining instances.
  return (
    `${roots}.forEach(function (root) { try { ${wrapInFunction(component.js)}.call(root, root); } ` +
    'catch (error) { setTimeout(function () { throw error; }); } });'
  );
}
