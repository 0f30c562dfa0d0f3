import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { SavedQuery } from '../../api/queriesApi';
import { getTablesResource } from '../../api/tablesApi';
import { useTheme } from '../../context/ThemeContext';
import { useDraftValue } from '../../hooks/useDraftValue';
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

const queryDraftSchema = z.object({ sql: z.string(), isScript: z.boolean() });

interface QueryEditorProps {
  databaseId: string;
  /** Null for a query that has not been saved yet. */
  savedQuery: SavedQuery | null;
  initialSql?: string;
  onCreated: (query: SavedQuery) => void;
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
  onCreated,
  onDeleted,
}: QueryEditorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const schema = useCompletionSchema(databaseId);
  const isKeyboardVisible = useKeyboardVisibility();
  const { progress, report, runNumber, startRun, cancelRun } =
    useScriptRun(databaseId);
  const editorRef = useRef<CodeEditorHandle>(null);
  const [errorLine, setErrorLine] = useState<number>();
  const [isResultExpanded, setIsResultExpanded] = useState(false);
  const draft = useDraftValue(
    databaseId,
    `query/${savedQuery?.id ?? `new/${initialSql}`}`,
    queryDraftSchema,
    {
      sql: savedQuery?.sql ?? initialSql,
      isScript: savedQuery?.isScript ?? false,
    },
  );

  async function readContent() {
    const sql = (await editorRef.current?.getValue()) ?? draft.value.sql;
    return { sql, isScript: draft.value.isScript };
  }

  async function runContent() {
    const { sql, isScript } = await readContent();
    editorRef.current?.blur();
    setErrorLine(undefined);
    setIsResultExpanded(false);
    const failure = (await startRun(sql, isScript))?.failure;
    setErrorLine(failure ? locateFailure(failure).line : undefined);
  }

  function changeSql(sql: string) {
    draft.updateValue({ sql });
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
          draft.value.sql.trim() !== '' && (draft.isDirty || !savedQuery)
        }
        readContent={readContent}
        onDiscard={draft.isDirty ? draft.discardEdits : undefined}
        onCreated={onCreated}
        onDeleted={onDeleted}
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
        value={draft.value.sql}
        onChange={changeSql}
        errorLine={errorLine}
        schema={schema}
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
          {progress && <RunProgress progress={progress} />}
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
        isScript={draft.value.isScript}
        isRunning={progress !== null}
        onScriptChange={isScript => draft.updateValue({ isScript })}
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
