import { runInNewContext } from 'node:vm';

import { guardLoops, LOOP_GUARD_SCRIPT } from './guardLoops';

/** Runs `js` with a clock that advances 100 ms at each reading. */
function runGuarded(js) {
  let time = 0;
  const globals = { Date: { now: () => (time += 100) }, setTimeout: () => {} };
  return runInNewContext(LOOP_GUARD_SCRIPT + guardLoops(js), globals);
}

it.each([
  'while (true) {}',
  'for (;;);',
  'do continue\nwhile (true)',
  'const items = [1]; for (const item of items) items.push(item)',
  '(() => { outer: for (;;) for (;;) continue outer })()',
  'while (true) try { while (true); } catch {}',
])('stops the endless loop in %j', js => {
  expect(() => runGuarded(js)).toThrow('A loop ran for more than 2 s');
});

it('keeps the result of loops that end', () => {
  const js =
    'let sum = 0; for (const a of [1, 2]) if (a) for (const b in "xy") sum += a\nelse sum = 0; sum';

  expect(runGuarded(js)).toBe(6);
});

it('keeps every statement on its line', () => {
  expect(guardLoops('while (a)\n  b()\nc()').split('\n')).toEqual([
    'while (a)',
    '  { rowpressCheckLoop(); b() }',
    'c()',
  ]);
});
