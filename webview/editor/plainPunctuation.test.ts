import { EditorState } from '@codemirror/state';
import { plainPunctuation } from './plainPunctuation';

function applyInput(doc, from, insert, userEvent = 'input.type') {
  const state = EditorState.create({ doc, extensions: plainPunctuation });
  const changes = { from, to: doc.length, insert };
  return state.update({ changes, userEvent }).state.doc.toString();
}

it.each([
  ['name = ', 7, '‘', "name = '"],
  ["'Tea", 4, '’', "'Tea'"],
  ['class=', 6, '„', 'class="'],
  ['-', 0, '—', '--'],
  ['[..', 1, '…', '[...'],
  ['name ', 4, '. ', 'name  '],
])(
  'in %j, input from offset %i of %j gives %j',
  (doc, from, insert, expected) => {
    expect(applyInput(doc, from, insert)).toBe(expected);
  },
);

it('keeps a dash that the user chose', () => {
  expect(applyInput('Tea ', 4, '—')).toBe('Tea —');
});

it('keeps pasted typographic quotes', () => {
  expect(applyInput('', 0, '’', 'input.paste')).toBe('’');
});
