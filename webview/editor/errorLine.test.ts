import { EditorState } from '@codemirror/state';
import { errorLineField, markErrorLine } from './errorLine';

function createMarkedState(lineNumber) {
  const state = EditorState.create({
    doc: 'a\nb\nc',
    extensions: errorLineField,
  });
  return state.update(markErrorLine(state, lineNumber)).state;
}

function getMarkedText(state) {
  return state.doc.lineAt(state.field(errorLineField).iter().from).text;
}

it.each([
  [2, 'b'],
  [0, 'a'],
  [99, 'c'],
])('marks line %i at "%s"', (lineNumber, expected) => {
  expect(getMarkedText(createMarkedState(lineNumber))).toBe(expected);
});

it('follows its line when one is added above', () => {
  const { state } = createMarkedState(2).update({
    changes: { from: 0, insert: 'new\n' },
  });

  expect(getMarkedText(state)).toBe('b');
});

it('removes the mark', () => {
  const markedState = createMarkedState(2);

  const { state } = markedState.update(markErrorLine(markedState, null));

  expect(state.field(errorLineField).size).toBe(0);
});
