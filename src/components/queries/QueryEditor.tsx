import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { SavedQuery } from '../../api/queriesApi';
import { getTablesResource } from '../../api/tablesApi';
import { useTheme } from '../../context/ThemeContext';
import { useDraftEdits } from '../../hooks/useDraftEdits';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { useResource } from '../../hooks/useResource';
import { useScriptRun } from '../../hooks/useScriptRun';
import {
  CodeEditor,
  type CodeEditorHandle,
  type CompletionSchema,
} from '../editor/CodeEditor';
import { Skeleton } from '../ui';
import { locateFailure } from './describeFailure';
import { QueryEditorHeader } from './QueryEditorHeader';
import { RunBar } from './RunBar';
import { RunProgress } from './RunProgress';
import { RunReport } from './RunReport';

const queryDraftSchema = z
  .object({ sql: z.string(), isScript: z.boolean() })
  .partial();

interface QueryEditorProps {
  databaseId: string;
  /** Null for a query that has not been saved yet. */
  savedQuery: SavedQuery | null;
  initialSql?: string;
  onSaved: (query: SavedQuery) => void;
  onDeleted: () => void;
}

function useCompletionSchema(databaseId: string): CompletionSchema {
  const tables = useResource(getTablesResource(databaseId)).data;
  return useMemo(
    () =>
      Object.fromEntries(
        (tables ?? []).map(table => [
          table.name,
          table.columns.map(({ name }) => name),
        ]),
      ),
    [tables],
  );
}

export function QueryEditor({
  databaseId,
  savedQuery,
  initialSql = '',
  onSaved,
  onDeleted,
}: QueryEditorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const schema = useCompletionSchema(databaseId);
  const isKeyboardVisible = useKeyboardVisibility();
  const { progress, report, isCancelling, runNumber, startRun, cancelRun } =
    useScriptRun(databaseId);
  const editorRef = useRef<CodeEditorHandle>(null);
  const [errorLine, setErrorLine] = useState<number>();
  const [isResultExpanded, setIsResultExpanded] = useState(false);
  const [isEditing, setIsEditing] = useState(true);
  // A query that was never saved stays as the draft of the next new query, without a question.
  const draft = useDraftEdits(
    databaseId,
    `query/${savedQuery?.id ?? `new/${initialSql}`}`,
    {
      sql: savedQuery?.sql ?? initialSql,
      isScript: savedQuery?.isScript ?? false,
    },
    queryDraftSchema,
    { confirmsRemoval: savedQuery !== null && progress === null },
  );

  async function readContent() {
    const sql = (await editorRef.current?.getValue()) ?? draft.values.sql;
    return { sql, isScript: draft.values.isScript };
  }

  async function runContent() {
    const { sql, isScript } = await readContent();
    editorRef.current?.blur();
    setIsEditing(false);
    setErrorLine(undefined);
    setIsResultExpanded(false);
    const failure = (await startRun(sql, isScript))?.failure;
    setErrorLine(failure ? locateFailure(failure).line : undefined);
  }

  function changeSql(sql: string) {
    draft.setFields({ sql });
    setErrorLine(undefined);
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }

  const [tableName] = Object.keys(schema);
  return (
    <>
      <QueryEditorHeader
        databaseId={databaseId}
        savedQuery={savedQuery}
        canSave={
          draft.values.sql.trim() !== '' && (draft.hasChanges || !savedQuery)
        }
        readContent={readContent}
        onSaved={query => {
          draft.markSaved(query);
          onSaved(query);
        }}
        onDeleted={() => {
          draft.discardEdits();
          onDeleted();
        }}
      />
      <CodeEditor
        ref={editorRef}
        language="sql"
        accessibilityLabel={t('queries.sql')}
        placeholder={
          tableName
            ? t('queries.placeholder', { tableName })
            : t('queries.placeholderWithoutTables')
        }
        value={draft.values.sql}
        onChange={changeSql}
        errorLine={errorLine}
        schema={schema}
        hasSymbolRow={isEditing}
        onFocusChange={isFocused => isFocused && setIsEditing(true)}
        style={isResultExpanded ? styles.collapsedEditor : styles.editor}
      />
      {(progress || report) && (
        <View
          style={[
            styles.output,
            { borderColor: colors.border },
            isKeyboardVisible && styles.hidden,
          ]}
        >
          {progress && (
            <RunProgress progress={progress} isCancelling={isCancelling} />
          )}
          {!progress && report && (
            <RunReport
              key={runNumber}
              databaseId={databaseId}
              report={report}
              resultName={savedQuery?.name ?? t('queries.result.defaultName')}
              isExpanded={isResultExpanded}
              onExpandedChange={setIsResultExpanded}
            />
          )}
        </View>
      )}
      <RunBar
        isScript={draft.values.isScript}
        isRunning={progress !== null}
        onScriptChange={isScript => draft.setFields({ isScript })}
        onRun={runContent}
        onCancel={cancelRun}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 2 },
  // `display: 'none'` would destroy the web view, and the undo history with it.
  collapsedEditor: { maxHeight: 0, overflow: 'hidden' },
  output: { flex: 3, borderTopWidth: 1 },
  hidden: { display: 'none' },
});
