import Mustache from 'mustache';
import type { TemplateSpans } from 'mustache';

import { EngineError } from '../../protocol/EngineError';

export type TemplateNode =
  | { type: 'text'; text: string }
  | { type: 'variable'; name: string; line: number; isUnescaped: boolean }
  | {
      type: 'section';
      name: string;
      line: number;
      isInverted: boolean;
      children: TemplateNode[];
    }
  | { type: 'fileUrl'; line: number; children: TemplateNode[] }
  | { type: 'include'; name: string; line: number };

/** Returns a function from an offset in `source` to its line. Offsets must not decrease. */
function createLineCounter(source: string): (offset: number) => number {
  let line = 1;
  let previousOffset = 0;
  return offset => {
    line += source.slice(previousOffset, offset).split('\n').length - 1;
    previousOffset = offset;
    return line;
  };
}

function convertSpans(
  spans: TemplateSpans,
  getLine: (offset: number) => number,
): TemplateNode[] {
  return spans.flatMap(([symbol, name, offset, , content]): TemplateNode[] => {
    const line = getLine(offset);
    const children = Array.isArray(content)
      ? convertSpans(content, getLine)
      : [];
    switch (symbol) {
      case 'text':
        return [{ type: 'text', text: name }];
      case 'name':
      case '&':
        return [{ type: 'variable', name, line, isUnescaped: symbol === '&' }];
      case '#':
      case '^':
        return symbol === '#' && name === 'fileUrl'
          ? [{ type: 'fileUrl', line, children }]
          : [
              {
                type: 'section',
                name,
                line,
                isInverted: symbol === '^',
                children,
              },
            ];
      case '>':
        return [{ type: 'include', name, line }];
      default:
        return [];
    }
  });
}

/** Returns the offset of the innermost section that is open at the end of `source`. */
function findOpenSectionOffset(source: string): number | undefined {
  const offsets: number[] = [];
  for (const match of source.matchAll(/\{\{\s*([#^/])/g)) {
    if (match[1] === '/') {
      offsets.pop();
    } else {
      offsets.push(match.index);
    }
  }
  return offsets.at(-1);
}

/** Mustache reports an unclosed tag or section at the end of the template. This returns its start. */
function findErrorOffset(
  source: string,
  reason: string,
  reportedOffset: number,
): number {
  if (reason.startsWith('Unclosed section')) {
    return (
      findOpenSectionOffset(source.slice(0, reportedOffset)) ?? reportedOffset
    );
  }
  const tagOffset = source.indexOf('{{', source.lastIndexOf('}}'));
  return reason === 'Unclosed tag' && tagOffset !== -1
    ? tagOffset
    : reportedOffset;
}

function parseSpans(source: string): TemplateSpans {
  try {
    // A new writer has an empty cache; the default writer would keep every edit of every template.
    return new Mustache.Writer().parse(source);
  } catch (error) {
    const [, reason, offset] = /^(.*?)(?: at (\d+))?$/s.exec(
      (error as Error).message,
    )!;
    const line = offset
      ? createLineCounter(source.trimEnd())(
          findErrorOffset(source, reason, Number(offset)),
        )
      : undefined;
    throw new EngineError('template_error', `${reason}.`, { line });
  }
}

/** Parses a Mustache template. Throws an EngineError with the line of a syntax error. */
export function parseTemplate(source: string): TemplateNode[] {
  return convertSpans(parseSpans(source), createLineCounter(source));
}

/** Returns `nodes` and all their descendants in source order. */
export function flattenNodes(nodes: TemplateNode[]): TemplateNode[] {
  return nodes.flatMap(node =>
    'children' in node ? [node, ...flattenNodes(node.children)] : [node],
  );
}
