import { usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementOutline } from '../../engine/protocol/statements';
import { useSessionServices } from '../context/SessionContext';
import { runScript } from '../usecases/queries/RunScriptUseCase';
import type {
  ScriptProgress,
  ScriptReport,
} from '../usecases/queries/ScriptReport';
import { useDatabaseEngine } from './useDatabaseEngine';
import { useDialogs } from './useDialogs';
import { usePermissions } from './usePermissions';

export interface ScriptRun {
  /** Null unless a script is running. */
  progress: ScriptProgress | null;
  /** The report of the last finished run. */
  report: ScriptReport | null;
  /** True from `cancelRun` until the batch in flight has been answered. */
  isCancelling: boolean;
  /** Differs for each run. */
  runNumber: number;
  startRun: (sql: string, isScript: boolean) => Promise<ScriptReport | null>;
  cancelRun: () => void;
}

function describeDestruction(
  { kind, targetTableName }: StatementOutline,
  t: TFunction,
): string {
  const key =
    kind === 'update' || kind === 'delete' || kind === 'dropTable'
      ? kind
      : 'alterTable';
  return t(`queries.confirmation.${key}`, { tableName: targetTableName });
}

export function useScriptRun(databaseId: string): ScriptRun {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { canEdit } = usePermissions(databaseId);
  const services = useSessionServices();
  const engine = useDatabaseEngine(databaseId);
  const [progress, setProgress] = useState<ScriptProgress | null>(null);
  const [report, setReport] = useState<ScriptReport | null>(null);
  const [runNumber, setRunNumber] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);
  const abortController = useRef<AbortController>(null);

  function cancelRun(): void {
    abortController.current?.abort();
    setIsCancelling(abortController.current !== null);
  }

  useEffect(() => () => abortController.current?.abort(), []);

  // The screen stays open after Stop, because its report says which rows were saved.
  usePreventRemove(progress?.hasWrites ?? false, async () => {
    const isConfirmed = await confirm(
      {
        title: t('queries.leave.title'),
        message: t('queries.leave.message'),
        confirmLabel: t('queries.leave.stop'),
        cancelLabel: t('queries.leave.keepRunning'),
        isAllowedOffline: true,
      },
      abortController.current?.signal,
    );
    if (isConfirmed) {
      cancelRun();
    }
  });

  function confirmStatements(statements: StatementOutline[]): Promise<boolean> {
    setProgress(null);
    const descriptions = new Set(
      statements.map(statement => describeDestruction(statement, t)),
    );
    return confirm({
      title: t('queries.confirmation.title', { count: statements.length }),
      message: [...descriptions].join('\n'),
      confirmLabel: t('queries.confirmation.confirm'),
      isDestructive: true,
    });
  }

  async function startRun(
    sql: string,
    isScript: boolean,
  ): Promise<ScriptReport | null> {
    if (abortController.current) {
      return null;
    }
    abortController.current = new AbortController();
    setRunNumber(number => number + 1);
    setReport(null);
    setProgress({
      statementCount: 0,
      hasWrites: false,
      statement: null,
      write: null,
    });
    const newReport = await runScript(services, engine, {
      sql,
      isScript,
      canEdit,
      signal: abortController.current.signal,
      confirmStatements,
      onProgress: setProgress,
    });
    // Closes the dialog that offers to stop the run.
    abortController.current.abort();
    abortController.current = null;
    setIsCancelling(false);
    setProgress(null);
    setReport(newReport);
    return newReport;
  }

  return { progress, report, isCancelling, runNumber, startRun, cancelRun };
}
