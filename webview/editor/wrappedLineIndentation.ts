import { Decoration, MatchDecorator } from '@codemirror/view';
import { createMatchPlugin } from './createMatchPlugin';

/** Beyond this, a phone's narrow screen would have no room left for the text. */
const MAX_INDENT_WIDTH = 12;

/** Continues a wrapped line at its own indentation instead of at the left edge. */
export const wrappedLineIndentation = createMatchPlugin(
  new MatchDecorator({
    regexp: /^ +/g,
    decorate(addDecoration, from, to) {
      const width = Math.min(to - from, MAX_INDENT_WIDTH);
      const style = `border-left: ${width}ch solid transparent; text-indent: -${width}ch`;
      addDecoration(from, from, Decoration.line({ attributes: { style } }));
    },
  }),
);
