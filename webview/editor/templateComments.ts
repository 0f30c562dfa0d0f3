import { Decoration, EditorView } from '@codemirror/view';

/** An unclosed comment runs to the end of the document. */
const COMMENT_PATTERN = /\{\{![^]*?(?:\}\}|$)/g;

const commentDecoration = Decoration.mark({ class: 'cm-templateComment' });

/** Marks Mustache comments. They can span lines, which a MatchDecorator cannot. */
export const templateComments = EditorView.decorations.compute(['doc'], state =>
  Decoration.set(
    Array.from(state.doc.toString().matchAll(COMMENT_PATTERN), match =>
      commentDecoration.range(match.index, match.index + match[0].length),
    ),
  ),
);
