import type { JsonValue } from '../../../../engine/protocol/schema';
import { sizes, type Theme } from '../../../theme/Theme';

/** Runs in the isolated frame, before the datatype's own HTML. */
const BRIDGE_SCRIPT = `
  let usesOwnScript = false;
  function postValue(value) {
    rowpress.value = value;
    parent.postMessage({ type: 'value', value: value ?? null }, '*');
  }
  rowpress.setValue = value => {
    usesOwnScript = true;
    postValue(value);
  };

  addEventListener('submit', event => event.preventDefault());
  addEventListener('DOMContentLoaded', () => {
    new ResizeObserver(() =>
      parent.postMessage({ type: 'height', height: document.body.offsetHeight }, '*'),
    ).observe(document.body);
  });
`;

/** Binds the first form control to the value. Runs after `BRIDGE_SCRIPT`, in the same scope. */
const CONTROL_BINDING_SCRIPT = `
  addEventListener('DOMContentLoaded', () => {
    const control = document.querySelector('input, select, textarea');
    if (!control) return;
    const isCheckable = control.type === 'radio' || control.type === 'checkbox';
    const group = isCheckable ? [...document.querySelectorAll('input[type=' + control.type + ']')] : [control];
    const isSwitch = control.type === 'checkbox' && rowpress.baseType === 'bool';
    const selection = [rowpress.value ?? []].flat().map(String);

    if (isSwitch) control.checked = rowpress.value === true;
    else if (isCheckable) group.forEach(input => (input.checked = selection.includes(input.value)));
    else if (control.options && control.multiple) [...control.options].forEach(option => (option.selected = selection.includes(option.value)));
    else control.value = rowpress.value ?? '';

    function readValue() {
      if (isSwitch) return control.checked;
      if (control.options && control.multiple) return [...control.selectedOptions].map(option => option.value);
      if (isCheckable) return group.filter(input => input.checked).map(input => input.value);
      return control.value;
    }
    addEventListener('input', event => {
      if (!usesOwnScript && group.includes(event.target)) postValue(readValue());
    });
  });
`;

interface InputDocumentOptions {
  inputHtml: string;
  baseType: string;
  value: JsonValue;
  theme: Theme;
}

/**
 * Returns the page for a custom datatype's input. Its first form control displays and supplies the value,
 * unless its script does so with `rowpress.value` and `rowpress.setValue`.
 */
export function buildInputDocument({
  inputHtml,
  baseType,
  value,
  theme,
}: InputDocumentOptions): string {
  const { colors, isDark } = theme;
  const initialState = JSON.stringify({ baseType, value }).replace(
    /</g,
    '\\u003c',
  );
  const hasOwnBinding =
    inputHtml.includes('rowpress.value') &&
    inputHtml.includes('rowpress.setValue');
  const bindingScript = hasOwnBinding ? '' : CONTROL_BINDING_SCRIPT;
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  :root { color-scheme: ${isDark ? 'dark' : 'light'}; accent-color: ${colors.primary}; }
  body { display: flow-root; margin: 0; padding: 8px 0; font: 16px system-ui, sans-serif; color: ${colors.text}; background: ${colors.surface}; }
  input, select, textarea, button { box-sizing: border-box; max-width: 100%; font: inherit; vertical-align: middle; }
  input:where(:not([type=checkbox], [type=radio])), select, button { min-width: ${sizes.touchTarget}px; min-height: ${sizes.touchTarget}px; }
</style>
<script>{ window.rowpress = ${initialState};${BRIDGE_SCRIPT}${bindingScript}}</script>
<body>${inputHtml}</body>`;
}
