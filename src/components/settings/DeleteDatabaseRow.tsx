import { useTranslation } from 'react-i18next';
import {
  databasesResource,
  deleteDatabase,
  type Database,
} from '../../api/databasesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { ListRow } from '../ui';

export function DeleteDatabaseRow({ database }: { database: Database }) {
  const { id, name } = database;
  const { t } = useTranslation();
  const { api, resources } = useSessionServices();
  const { prompt } = useDialogs();
  const { showToast } = useToast();
  const isOffline = useIsOffline();

  async function confirmDeletion() {
    const confirmedName = await prompt({
      title: t('common.deleteTitle', { name }),
      message: t('settings.deletion.message'),
      label: t('settings.deletion.label'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      validate: text =>
        text === name ? undefined : t('settings.deletion.mismatch', { name }),
      onSubmit: () => deleteDatabase(api, id),
    });
    if (confirmedName !== null) {
      resources.removeItem(databasesResource, id);
      showToast(t('settings.deletion.done', { name }));
    }
  }

  return (
    <ListRow
      icon="trash-can-outline"
      title={t('settings.deletion.action')}
      isDestructive
      disabled={isOffline}
      onPress={confirmDeletion}
    />
  );
}
