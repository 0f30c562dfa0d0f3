import type { GeneratedForm } from '../../api/componentsApi';
import type { Column } from '../../api/tablesApi';

const FILE_TYPES: Column['type'][] = ['image', 'fsimage', 'file'];
const FORM_ELEMENT_PATTERN = /<form\b[^]*?<\/form>/i;

export function canVisitorFill(column: Column): boolean {
  return !FILE_TYPES.includes(column.type);
}

/** Returns true if a row cannot be added without a value for `column`. */
export function mustVisitorFill(column: Column): boolean {
  return (
    column.required &&
    column.defaultValue === null &&
    column.defaultGenerator === null
  );
}

export function hasFormElement(html: string): boolean {
  return /<form\b/i.test(html);
}

/** Replaces the first form element of `sources`, or appends the form and its CSS if there is none. */
export function applyGeneratedForm(
  sources: GeneratedForm,
  form: GeneratedForm,
): GeneratedForm {
  if (FORM_ELEMENT_PATTERN.test(sources.html)) {
    return {
      html: sources.html.replace(FORM_ELEMENT_PATTERN, () => form.html.trim()),
      css: sources.css,
    };
  }
  return {
    html: appendBlock(sources.html, form.html),
    css: appendBlock(sources.css, form.css),
  };
}

function appendBlock(source: string, block: string): string {
  return source.trim() ? `${source.trimEnd()}\n\n${block}` : block;
}
