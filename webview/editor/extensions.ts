import { autocompletion } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import { bracketMatching, indentOnInput } from '@codemirror/language';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, keymap, lineNumbers, placeholder } from '@codemirror/view';
import { errorLineField } from './errorLine';
import { createLanguageSupport } from './languages';
import type { EditorOptions } from './messages';
import { plainPunctuation } from './plainPunctuation';
import { createTheme } from './theme';
import { wrappedLineIndentation } from './wrappedLineIndentation';

export const baseExtensions: Extension = [
  lineNumbers(),
  history(),
  indentOnInput(),
  bracketMatching(),
  // With no option selected, Return always starts a new line.
  autocompletion({ icons: false, selectOnOpen: false }),
  keymap.of([...defaultKeymap, ...historyKeymap]),
  EditorView.lineWrapping,
  wrappedLineIndentation,
  errorLineField,
  plainPunctuation,
];

export function createOptionExtensions(options: EditorOptions): Extension {
  return [
    createLanguageSupport(options.language, options.schema),
    createTheme(options.appearance),
    placeholder(options.placeholder),
    EditorState.readOnly.of(options.readOnly),
    EditorView.editable.of(!options.readOnly),
    EditorView.contentAttributes.of({
      'aria-label': options.label,
      autocapitalize: 'off',
      autocorrect: 'off',
      spellcheck: 'false',
    }),
  ];
}
