import {
  StateEffect,
  StateField,
  type EditorState,
  type TransactionSpec,
} from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';

const errorDecoration = Decoration.line({ class: 'cm-errorLine' });
const setDecorations = StateEffect.define<DecorationSet>();

/** Marks one line. The mark moves with that line as the text is edited. */
export const errorLineField = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(decorations, transaction) {
    const effect = transaction.effects.find(item => item.is(setDecorations));
    return effect ? effect.value : decorations.map(transaction.changes);
  },
  provide: field => EditorView.decorations.from(field),
});

/** `lineNumber` is 1-based, and is clamped to the document. Null removes the mark. */
export function markErrorLine(
  state: EditorState,
  lineNumber: number | null,
): TransactionSpec {
  if (lineNumber === null) {
    return { effects: setDecorations.of(Decoration.none) };
  }
  const { from } = state.doc.line(
    Math.min(Math.max(lineNumber, 1), state.doc.lines),
  );
  return {
    effects: [
      setDecorations.of(Decoration.set(errorDecoration.range(from))),
      EditorView.scrollIntoView(from, { y: 'center' }),
    ],
  };
}
