import { runInNewContext } from 'node:vm';
import { lightTheme } from '../../../theme/Theme';
import { buildInputDocument } from './buildInputDocument';

/** Runs the app's part of the page for `inputHtml`, and returns what it writes to the first control. */
function getBoundValue(inputHtml: string, value: string) {
  const html = buildInputDocument({
    inputHtml,
    value,
    baseType: 'varchar',
    theme: lightTheme,
  });
  const [, script] = html.match(/<script>(.*?)<\/script>/s);
  const control = {};
  runInNewContext(`window = globalThis; ${script}`, {
    document: { querySelector: () => control },
    ResizeObserver: class {
      observe() {}
    },
    addEventListener: (type, listener) =>
      type === 'DOMContentLoaded' && listener(),
  });
  return control.value;
}

it('writes the value to the first control', () => {
  expect(getBoundValue('<input>', '20x30')).toBe('20x30');
});

it('leaves the controls to a script that reads and sets the value', () => {
  const inputHtml = `<input id="width"><input id="height"><script>
    [width.value, height.value] = rowpress.value.split('x');
    oninput = () => rowpress.setValue(width.value + 'x' + height.value);
  </script>`;

  expect(getBoundValue(inputHtml, '20x30')).toBeUndefined();
});
