import { EditorState, type TransactionSpec } from '@codemirror/state';

/** Returns the characters that were typed, given the keyboard's substitution for `replacedText`. */
function restoreTypedText(insertedText: string, replacedText: string): string {
  if (insertedText === '—' && /^--?$/.test(replacedText)) {
    return '--';
  }
  if (insertedText === '…' && /^\.{2,3}$/.test(replacedText)) {
    return '...';
  }
  if (insertedText === '. ' && replacedText === ' ') {
    return '  ';
  }
  return insertedText.replace(/^[‘’‚‹›]$/, "'").replace(/^[“”„«»]$/, '"');
}

/** Reverses the keyboard's smart punctuation. Pasted text is left as it is. */
export const plainPunctuation = EditorState.transactionFilter.of(
  transaction => {
    if (!transaction.isUserEvent('input.type')) {
      return transaction;
    }
    let correction: TransactionSpec | undefined;
    transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      const insertedText = inserted.toString();
      const replacedText = transaction.startState.sliceDoc(from, to);
      const typedText = restoreTypedText(insertedText, replacedText);
      if (typedText !== insertedText) {
        correction = {
          changes: { from, to, insert: typedText },
          selection: { anchor: from + typedText.length },
          userEvent: 'input.type',
          scrollIntoView: true,
        };
      }
    });
    return correction ?? transaction;
  },
);
