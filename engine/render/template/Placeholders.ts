/** Unicode reserves U+FDD0 and U+FDD1 for a program's internal use. */
const PLACEHOLDER_PATTERN = /\ufdd0(\d+)\ufdd1/g;

export type PlaceholderContent = { text: string } | { componentHtml: string };

/**
 * Stands in for cell text and included components while a template's output is parsed as HTML, so
 * that neither Mustache nor the HTML parser ever reads them.
 */
export class Placeholders {
  private readonly contents: PlaceholderContent[] = [];

  add(content: PlaceholderContent): string {
    return `\ufdd0${this.contents.push(content) - 1}\ufdd1`;
  }

  /** Replaces each placeholder in `text`. A component becomes empty unless `allowsComponents`. */
  fill(
    text: string,
    escapeText: (value: string) => string,
    allowsComponents = false,
  ): string {
    if (!hasPlaceholder(text)) {
      return text;
    }
    return text.replace(PLACEHOLDER_PATTERN, (_placeholder, index) => {
      const content = this.contents[Number(index)] ?? { text: '' };
      if ('text' in content) {
        return escapeText(content.text);
      }
      return allowsComponents ? content.componentHtml : '';
    });
  }
}

export function hasPlaceholder(text: string): boolean {
  return text.includes('\ufdd0');
}
