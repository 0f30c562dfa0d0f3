import type { EditorState, TransactionSpec } from '@codemirror/state';

/**
 * Replaces the selection with `text`. With a `closingText`, the selection is kept between the two
 * instead.
 */
export function insertText(
  state: EditorState,
  text: string,
  closingText: string,
): TransactionSpec {
  const { from, to } = state.selection.main;
  const edit: TransactionSpec = closingText
    ? {
        changes: [
          { from, insert: text },
          { from: to, insert: closingText },
        ],
        selection: { anchor: from + text.length, head: to + text.length },
      }
    : state.replaceSelection(text);
  return { ...edit, scrollIntoView: true, userEvent: 'input.type' };
}
