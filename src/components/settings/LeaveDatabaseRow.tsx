import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  databasesResource,
  leaveDatabase,
  type Database,
} from '../../api/databasesApi';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import type { RootNavigation } from '../../navigation/types';
import { ListRow } from '../ui';

export function LeaveDatabaseRow({ database }: { database: Database }) {
  const { id, name } = database;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { confirm } = useDialogs();
  const isOffline = useIsOffline();
  const departure = useMutation(api => leaveDatabase(api, id), {
    successMessage: t('settings.leave.done', { name }),
    onSuccess: (_, resources) => {
      // An open Database home would report the ended membership as a revocation.
      if (navigation.isFocused()) {
        navigation.popTo('DatabaseList');
      }
      resources.removeItem(databasesResource, id);
    },
  });

  async function confirmDeparture() {
    const isConfirmed = await confirm({
      title: t('settings.leave.title', { name }),
      message: t('settings.leave.message'),
      confirmLabel: t('settings.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await departure.mutate();
    }
  }

  return (
    <ListRow
      icon="exit-to-app"
      title={t('settings.leave.action')}
      isDestructive
      disabled={isOffline || departure.isPending}
      onPress={confirmDeparture}
    />
  );
}
