/** The messages between CodeEditor and its page. Each is sent as JSON. */

export type CodeLanguage = 'sql' | 'html' | 'css' | 'javascript' | 'text';

/** Column names by table name. */
export type CompletionSchema = Record<string, string[]>;

export interface EditorColors {
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  primary: string;
  primarySoft: string;
  success: string;
  warning: string;
  danger: string;
  dangerSoft: string;
}

export interface EditorAppearance {
  colors: EditorColors;
  isDark: boolean;
  fontSize: number;
}

export interface EditorOptions {
  language: CodeLanguage;
  schema: CompletionSchema;
  label: string;
  placeholder: string;
  readOnly: boolean;
  appearance: EditorAppearance;
}

export type EditorCommand = 'undo' | 'redo' | 'indent' | 'blur';

export type MessageToEditor =
  | { type: 'configure'; options: EditorOptions }
  | { type: 'setValue'; value: string; isUndoable: boolean }
  | { type: 'setErrorLine'; line: number | null }
  | { type: 'insertText'; text: string; closingText: string }
  | { type: 'runCommand'; command: EditorCommand }
  | { type: 'flush'; requestId: number };

export type MessageFromEditor =
  | { type: 'ready' }
  | { type: 'change'; value: string }
  | { type: 'focusChange'; isFocused: boolean }
  /** Every change made before the matching `flush` has been sent. */
  | { type: 'flushed'; requestId: number };
