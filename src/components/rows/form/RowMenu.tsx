import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePermissions } from '../../../hooks/usePermissions';
import type { RootNavigation } from '../../../navigation/types';
import { getDuplicateValues } from '../../../utils/cells/rowEdits';
import { MoreButton } from '../../ui';

interface RowMenuProps {
  table: Table;
  row: Row;
  onDelete: () => void;
}

export function RowMenu({ table, row, onDelete }: RowMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { confirm } = useDialogs();
  const { canEdit, isOffline } = usePermissions(table.databaseId);
  const scope = { databaseId: table.databaseId, tableId: table.id };

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rows.form.deleteTitle'),
      message: t('rows.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  return (
    <MoreButton
      title={t('rows.form.viewTitle')}
      actions={[
        {
          label: t('rows.history.rowTitle'),
          icon: 'history',
          onPress: () =>
            navigation.navigate('RowHistory', { ...scope, rowId: row.id }),
        },
        canEdit && {
          label: t('rows.form.duplicate'),
          icon: 'content-copy',
          disabled: isOffline,
          onPress: () =>
            navigation.replace('RowForm', {
              ...scope,
              initialValues: getDuplicateValues(table.columns, row.values),
            }),
        },
        canEdit && {
          label: t('rows.form.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          disabled: isOffline,
          onPress: deleteAfterConfirmation,
        },
      ]}
    />
  );
}
