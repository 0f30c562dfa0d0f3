import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../api/apiClient';
import {
  deleteEntry,
  fetchEntryUsage,
  isFile,
  type FileSystemEntry,
  type FileUsage,
} from '../../api/filesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation, type Mutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import type { RootNavigation } from '../../navigation/types';
import { invalidateFiles } from '../../sync/invalidateFiles';
import { getBaseName } from '../../utils/filePaths';

/** Deletes `entry` after a confirmation that lists the rows, columns and pages that use it. */
export function useEntryDeletion(
  entry: FileSystemEntry,
  onDeleted?: () => void,
): Mutation<[]> {
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const navigation = useNavigation<RootNavigation>();
  const name = getBaseName(entry.path);

  async function explainRefusal({
    tableId,
    tableName,
    requiredColumnName,
  }: FileUsage['tables'][number]): Promise<void> {
    const opensTable = await confirm({
      title: t('files.deletion.requiredTitle', { name }),
      message: t('files.deletion.requiredMessage', {
        tableName,
        columnName: requiredColumnName,
      }),
      confirmLabel: t('files.deletion.openTable'),
      isAllowedOffline: true,
    });
    if (opensTable) {
      navigation.navigate('DataGrid', {
        databaseId: entry.databaseId,
        tableId,
      });
    }
  }

  async function deleteAfterConfirmation(api: ApiClient): Promise<void> {
    const usage = await fetchEntryUsage(api, entry);
    const blockingUse = usage.tables.find(use => use.requiredColumnName);
    if (blockingUse) {
      return explainRefusal(blockingUse);
    }
    const isConfirmed = await confirm({
      title: t('common.deleteTitle', { name }),
      message: buildWarning(entry, usage, t),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteEntry(api, entry, { force: usage.tables.length > 0 });
      showToast(t('files.deletion.done', { name }));
      onDeleted?.();
      await invalidateFiles(resources, entry.databaseId);
    }
  }

  return useMutation(deleteAfterConfirmation);
}

function buildWarning(
  entry: FileSystemEntry,
  { tables, columnDefaults, dependents }: FileUsage,
  t: TFunction,
): string {
  const tableLines = tables.map(({ tableName, rowCount }) =>
    t('files.deletion.tableUse', { name: tableName, count: rowCount }),
  );
  const dependentLines = dependents.map(({ kind, name }) =>
    t(`files.deletion.dependents.${kind}`, { name }),
  );
  const paragraphs = [
    tables.length > 0 &&
      [t('files.deletion.usedByCells'), ...tableLines].join('\n'),
    ...columnDefaults.map(name => t('files.deletion.usedAsDefault', { name })),
    dependents.length > 0 &&
      [t('files.deletion.usedByPages'), ...dependentLines].join('\n'),
    t(
      isFile(entry)
        ? 'files.deletion.fileMessage'
        : 'files.deletion.directoryMessage',
    ),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
