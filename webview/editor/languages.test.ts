import { CompletionContext } from '@codemirror/autocomplete';
import { EditorState } from '@codemirror/state';
import { createLanguageSupport } from './languages';

const schema = { dishes: ['name', 'unit price'], categories: ['label'] };

function listCompletions(doc) {
  const state = EditorState.create({
    doc,
    extensions: createLanguageSupport('sql', schema),
  });
  const context = new CompletionContext(state, doc.length, true);
  return state
    .languageDataAt('autocomplete', doc.length)
    .flatMap(source => source(context)?.options ?? [])
    .map(option => option.apply ?? option.label);
}

it.each([
  ['SELECT * FROM di', 'dishes'],
  ['SELECT na', 'name'],
  ['SELECT dishes.', 'name'],
  ['SELECT un', '"unit price"'],
  ['sel', 'SELECT'],
])('completes %j with %s', (doc, expected) => {
  expect(listCompletions(doc)).toContain(expected);
});

it.each(['SELECT dishes.la', "SELECT 'la"])(
  'does not complete %j with label',
  doc => {
    expect(listCompletions(doc)).not.toContain('label');
  },
);
