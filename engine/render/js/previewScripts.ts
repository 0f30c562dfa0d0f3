import { Text, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import type { ComponentSource } from '../../protocol/rendering';
import { parseFragment, serializeFragment } from '../html/fragments';
import { buildComponentScript } from './componentScript';
import { guardLoops, LOOP_GUARD_SCRIPT } from './guardLoops';

const HEAD_SCRIPT_URL = 'rowpress-head.js';
const JAVASCRIPT_TYPES = ['', 'module', 'text/javascript'];

/** Runs in the preview document before any user code, and posts each PreviewMessage. */
const REPORTER_FUNCTION = String.raw`function (componentNames) {
  const MAX_TEXT_LENGTH = 2000;
  const MAX_ENTRY_COUNT = 500;
  let entryCount = 0;

  function formatValue(value) {
    if (value instanceof Element) return value.outerHTML;
    if (value instanceof Error || typeof value !== 'object') return String(value);
    try {
      return JSON.stringify(value);
    } catch {
      return Object.prototype.toString.call(value);
    }
  }

  function isHeadScript(stack) {
    return String(stack).includes('${HEAD_SCRIPT_URL}') || document.head.contains(document.currentScript);
  }

  function postEntry(entry, values, stack) {
    if (++entryCount > MAX_ENTRY_COUNT) return;
    const frame = /rowpress-component-(\d+)\.js:(\d+)/.exec(stack);
    parent.postMessage({
      ...entry,
      text: values.map(formatValue).join(' ').slice(0, MAX_TEXT_LENGTH),
      source: frame ? 'js' : isHeadScript(stack) ? 'headHtml' : 'html',
      componentName: frame && componentNames[frame[1]],
      line: frame && Number(frame[2]),
    }, '*');
  }

  for (const method of ['log', 'debug', 'table', 'info', 'warn', 'error']) {
    const level = ['debug', 'table'].includes(method) ? 'log' : method;
    console[method] = (...values) => postEntry({ type: 'console', level }, values, new Error().stack);
  }
  addEventListener('error', event =>
    postEntry({ type: 'scriptError' }, [event.error ?? event.message], event.error?.stack));
  addEventListener('unhandledrejection', event =>
    postEntry({ type: 'scriptError' }, [event.reason], event.reason?.stack));

  addEventListener('click', event => {
    const href = event.target.closest?.('a[href], area[href]')?.getAttribute('href');
    if (href === undefined || event.defaultPrevented || href.startsWith('javascript:')) return;
    event.preventDefault();
    if (href.startsWith('#')) document.getElementById(href.slice(1))?.scrollIntoView();
    else parent.postMessage({ type: 'link', href }, '*');
  });
  addEventListener('submit', event => {
    if (event.defaultPrevented || event.target.getAttribute('method') === 'dialog') return;
    event.preventDefault();
    parent.postMessage({ type: 'formSubmit' }, '*');
  });
}`;

export function buildPreviewRuntime(components: ComponentSource[]): string {
  const componentNames = JSON.stringify(components.map(({ name }) => name));
  return `(${REPORTER_FUNCTION})(${componentNames});\n${LOOP_GUARD_SCRIPT}`;
}

function isJavaScriptElement({ name, attribs }: Element): boolean {
  return name === 'script' && JAVASCRIPT_TYPES.includes(attribs.type ?? '');
}

/** Gives the scripts in `headHtml` a source URL, by which the reporter recognizes their stack frames. */
export function labelHeadScripts(headHtml: string): string {
  const fragment = parseFragment(headHtml);
  for (const script of DomUtils.findAll(
    isJavaScriptElement,
    fragment.children,
  )) {
    DomUtils.appendChild(
      script,
      new Text(`\n//# sourceURL=${HEAD_SCRIPT_URL}`),
    );
  }
  return serializeFragment(fragment);
}

/**
 * Returns a script that runs the JS of the runtime's component at `index`. The code is in a script
 * element created at run time, whose stack frames count lines from the element's start in every
 * browser; an inline script's frames count from the document's start in WebKit.
 */
export function buildPreviewScript(
  component: ComponentSource,
  index: number,
): string {
  const script = buildComponentScript({
    ...component,
    js: guardLoops(component.js),
  });
  const text = `${script}\n//# sourceURL=rowpress-component-${index}.js`;
  return `document.body.append(Object.assign(document.createElement('script'), ${JSON.stringify({ text })}));`;
}
