import { useTranslation } from 'react-i18next';
import type { LoggedChange } from '../../../api/historyApi';
import type { Table } from '../../../api/tablesApi';
import { ChangedValues } from './ChangedValues';
import { HistoryEntry } from './HistoryEntry';

interface ChangeEntryProps {
  table: Table;
  change: LoggedChange;
  onUndone?: () => void;
}

export function ChangeEntry({ table, change, onUndone }: ChangeEntryProps) {
  const { t } = useTranslation();
  const { operation, rowExists } = change;
  return (
    <HistoryEntry
      databaseId={table.databaseId}
      entry={change}
      operation={operation}
      summary={t(`rows.history.change.${operation}`, {
        label: change.rowLabel || t('rows.history.unlabelledRow'),
      })}
      isUndoable={operation === 'delete' ? !rowExists : rowExists}
      isRestored={operation === 'delete' && rowExists}
      onUndone={onUndone}
    >
      <ChangedValues columns={table.columns} change={change} />
    </HistoryEntry>
  );
}
