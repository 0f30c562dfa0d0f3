import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  RenderProblem,
  RenderResult,
} from '../../../../engine/protocol/rendering';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { useSandbox } from '../../../context/SandboxContext';
import { useDatabase } from '../../../hooks/useDatabase';
import { useFiles } from '../../../hooks/useFiles';
import { spacing } from '../../../theme/Theme';
import { PreviewFrame, type ConsoleEntry } from '../../preview/PreviewFrame';
import { ErrorState, Notice, Skeleton } from '../../ui';
import { buildCustomViewRequest } from './buildCustomViewRequest';

interface CustomViewProps {
  table: Table;
  rows: Row[];
}

/** Renders `rows` through the table's custom HTML, CSS and JS. */
export function CustomView({ table, rows }: CustomViewProps) {
  const sandbox = useSandbox();
  const { data: database } = useDatabase(table.databaseId);
  const { data: files, error: filesError } = useFiles(table.databaseId);
  const areFilesLoading = !files && !filesError;
  const [outcome, setOutcome] = useState<
    { result: RenderResult } | { error: unknown }
  >();

  useEffect(() => {
    if (!database || areFilesLoading) {
      return;
    }
    const request = buildCustomViewRequest(database, table, rows, files ?? []);
    // The sandbox runs jobs in order, so the last outcome is that of the last request.
    sandbox
      .runJob({ type: 'render', request }, { databaseId: database.id })
      .then(
        result => setOutcome({ result }),
        (error: unknown) => setOutcome({ error }),
      );
  }, [sandbox, database, table, rows, files, areFilesLoading]);

  if (!outcome) {
    return <Skeleton />;
  }
  return 'error' in outcome ? (
    <ErrorState error={outcome.error} />
  ) : (
    <RenderedView key={outcome.result.html} result={outcome.result} />
  );
}

type Problem = Pick<RenderProblem, 'source' | 'line' | 'message'>;

function RenderedView({ result }: { result: RenderResult }) {
  const { t } = useTranslation();
  const [scriptError, setScriptError] = useState<Problem>();
  const error = result.errors.at(0) ?? scriptError;
  const problem = error ?? result.warnings.at(0);

  function handleConsoleEntry({ level, line, text }: ConsoleEntry): void {
    if (level === 'error') {
      setScriptError({ source: 'js', line, message: text });
    }
  }

  return (
    <>
      {problem && (
        <View style={styles.problem}>
          <Notice
            tone={error ? 'danger' : 'warning'}
            title={t(
              problem.line === null
                ? 'rows.grid.problemSource'
                : 'rows.grid.problemPosition',
              {
                source: problem.source.toUpperCase(),
                line: problem.line,
              },
            )}
            message={problem.message}
          />
        </View>
      )}
      <PreviewFrame
        html={result.html}
        accessibilityLabel={t('rows.grid.customView')}
        onConsoleEntry={handleConsoleEntry}
      />
    </>
  );
}

const styles = StyleSheet.create({ problem: { padding: spacing.md } });
