import { EditorState } from '@codemirror/state';
import { insertText } from './insertText';

function applyInsertion(selection, text, closingText) {
  const state = EditorState.create({ doc: '<p>Tea</p>', selection });
  return state.update(insertText(state, text, closingText)).state;
}

it('replaces the selection', () => {
  const state = applyInsertion({ anchor: 3, head: 6 }, '{{name}}', '');

  expect(state.doc.toString()).toBe('<p>{{name}}</p>');
});

it('surrounds the selection when there is a closing text', () => {
  const state = applyInsertion(
    { anchor: 0, head: 10 },
    '{{#rows}}',
    '{{/rows}}',
  );

  expect(state.doc.toString()).toBe('{{#rows}}<p>Tea</p>{{/rows}}');
});

it('leaves the cursor before the closing text', () => {
  const state = applyInsertion({ anchor: 0 }, '{{#rows}}', '{{/rows}}');

  expect(state.selection.main.head).toBe('{{#rows}}'.length);
});
