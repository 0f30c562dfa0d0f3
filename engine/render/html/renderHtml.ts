import { countUtf8Bytes, validateOutputSize } from '../outputLimit';
import { evaluateTemplate } from '../template/evaluateTemplate';
import type { TemplateEnvironment } from '../template/evaluateTemplate';
import type { TemplateNode } from '../template/parseTemplate';
import { Placeholders } from '../template/Placeholders';
import { connectForms } from './connectForms';
import type { FormOptions } from './connectForms';
import { parseFragment, serializeFragment } from './fragments';
import { insertValues } from './insertValues';
import { resolveLinks } from './resolveLinks';
import type { PageAddress } from './resolveLinks';

export interface HtmlOptions extends TemplateEnvironment {
  pageAddress: PageAddress | null;
  form: FormOptions | null;
  onProgress: () => void;
}

/**
 * Renders `template` to HTML. The output is parsed and serialized, which also balances its tags, so
 * that a stray `</div>` cannot end a component's root element.
 */
export function renderHtml(
  template: TemplateNode[],
  options: HtmlOptions,
): string {
  const placeholders = new Placeholders();
  const output = evaluateTemplate(template, options, placeholders);
  options.onProgress();
  const fragment = parseFragment(output);
  options.onProgress();
  insertValues(fragment, placeholders);
  options.onProgress();
  if (options.pageAddress) {
    resolveLinks(fragment, options.pageAddress);
  }
  if (options.form) {
    connectForms(fragment, options.form);
  }
  const html = serializeFragment(fragment);
  validateOutputSize(countUtf8Bytes(html));
  return html;
}
