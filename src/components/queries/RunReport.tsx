import { useState } from 'react';
import type { ScriptReport } from '../../usecases/queries/ScriptReport';
import { ResultPanel } from './ResultPanel';
import { StatementLog } from './StatementLog';

interface RunReportProps {
  databaseId: string;
  /** Read once. Remount the component for another report. */
  report: ScriptReport;
  /** The name of an exported file. */
  resultName: string;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** Shows the rows of a script's final SELECT, or else the log of its statements. */
export function RunReport({
  databaseId,
  report,
  resultName,
  isExpanded,
  onExpandedChange,
}: RunReportProps) {
  const [outcome, setOutcome] = useState(
    report.failure ? undefined : report.completedStatements.at(-1)?.outcome,
  );
  const [undoneOperationIds, setUndoneOperationIds] = useState<string[]>([]);

  function showLog() {
    setOutcome(undefined);
    onExpandedChange(false);
  }

  if (outcome?.type !== 'rows') {
    return (
      <StatementLog
        databaseId={databaseId}
        report={report}
        undoneOperationIds={undoneOperationIds}
        onUndone={id => setUndoneOperationIds(ids => [...ids, id])}
        onOpenResult={setOutcome}
      />
    );
  }
  return (
    <ResultPanel
      databaseId={databaseId}
      name={resultName}
      resultSet={outcome.resultSet}
      isCached={outcome.isCached}
      isExpanded={isExpanded}
      onExpandedChange={onExpandedChange}
      onShowLog={report.statementCount > 1 ? showLog : undefined}
    />
  );
}
