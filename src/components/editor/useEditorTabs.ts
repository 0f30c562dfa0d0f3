import { useRef, useState } from 'react';
import type { CodeEditorHandle } from './CodeEditor';

export interface SourcePosition<Source extends string> {
  source: Source;
  line: number | null;
}

/** The state of a screen with one code editor per `Source`, and other tabs named by `Pane`. */
export function useEditorTabs<Source extends string, Pane extends string>(
  initialPosition: SourcePosition<Source | Pane>,
) {
  const editors = useRef(
    new Map<Source | Pane, CodeEditorHandle | null>(),
  ).current;
  const [position, setPosition] = useState(initialPosition);
  const [visitedTabs, setVisitedTabs] = useState([initialPosition.source]);
  const activeTab = position.source;

  const hideKeyboard = () => editors.get(activeTab)?.blur();

  function showPosition(nextPosition: SourcePosition<Source | Pane>): void {
    hideKeyboard();
    setPosition(nextPosition);
    setVisitedTabs(tabs => [...new Set([...tabs, nextPosition.source])]);
  }

  /** Resolves to the text of each opened editor, including the last keystroke. */
  async function getSources(): Promise<Partial<Record<Source, string>>> {
    const sources: Partial<Record<Source | Pane, string>> = {};
    for (const [source, editor] of [...editors]) {
      if (editor) {
        sources[source] = await editor.getValue();
      }
    }
    return sources;
  }

  return {
    activeTab,
    visitedTabs,
    errorLine: position.line,
    showPosition,
    getSources,
    hideKeyboard,
    selectTab: (source: Source | Pane) => showPosition({ source, line: null }),
    clearErrorLine: () =>
      setPosition(previous => ({ ...previous, line: null })),
    insertText: (text: string, closingText?: string) =>
      editors.get(activeTab)?.insertText(text, closingText),
    registerEditor(source: Source, editor: CodeEditorHandle | null): void {
      editors.set(source, editor);
    },
  };
}

export type EditorTabs<Source extends string, Pane extends string> = ReturnType<
  typeof useEditorTabs<Source, Pane>
>;
