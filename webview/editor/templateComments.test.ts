import { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { templateComments } from './templateComments';

it.each([
  ['{{! one\ntwo }}<p>{{name}}</p>', ['{{! one\ntwo }}']],
  ['<p>{{! unclosed', ['{{! unclosed']],
  ['{{name}}!', []],
])('marks the comments of %j', (doc, expected) => {
  const state = EditorState.create({ doc, extensions: templateComments });
  const comments = [];

  state.facet(EditorView.decorations)[0].between(0, doc.length, (from, to) => {
    comments.push(doc.slice(from, to));
  });

  expect(comments).toEqual(expected);
});
