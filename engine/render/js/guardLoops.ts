import type { Node } from 'acorn';

import { parseScript } from './componentScript';

const LOOP_TYPE_PATTERN = /^(DoWhile|For|ForIn|ForOf|While)Statement$/;

/** Defines the function that `guardLoops` calls. It throws after 2 s of loops within one task. */
export const LOOP_GUARD_SCRIPT = `{
  let deadline = null;
  globalThis.rowpressCheckLoop = () => {
    if (deadline === null) {
      deadline = Date.now() + 2000;
      setTimeout(() => { deadline = null; });
    } else if (Date.now() > deadline) {
      throw new Error('A loop ran for more than 2 s and was stopped.');
    }
  };
}`;

function findLoopBodies(value: unknown): Node[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const nestedBodies = Object.values(value).flatMap(findLoopBodies);
  const { type, body } = value as Node & { body: Node };
  return LOOP_TYPE_PATTERN.test(type) ? [body, ...nestedBodies] : nestedBodies;
}

/**
 * Starts each loop body in `js` with a time check, and adds no lines. On Android all web views
 * share a process, so an endless loop in Preview would also hang the editor and the SQL sandbox.
 */
export function guardLoops(js: string): string {
  const insertions = findLoopBodies(parseScript(js))
    .flatMap(({ start, end }) => [
      { offset: start, text: '{ rowpressCheckLoop(); ' },
      { offset: end, text: ' }' },
    ])
    .sort((first, second) => first.offset - second.offset);

  let guardedJs = '';
  let previousOffset = 0;
  for (const { offset, text } of insertions) {
    guardedJs += js.slice(previousOffset, offset) + text;
    previousOffset = offset;
  }
  return guardedJs + js.slice(previousOffset);
}
