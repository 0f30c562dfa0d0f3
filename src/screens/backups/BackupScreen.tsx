import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, ListRow, Section } from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useDatabase } from '../../hooks/useDatabase';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>) {
  const { databaseId } = route.params;
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const { formatByteSize } = useFormatters();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const { data: database } = useDatabase(databaseId);

  const download = useMutation(
    (api, databaseName: string) =>
      files.saveDownload({
        ...api.getDownloadSource(`/databases/${databaseId}/backup`),
        fileName: `${databaseName} ${lightFormat(new Date(), 'yyyy-MM-dd')}.zip`,
        mimeType: 'application/zip',
      }),
    {
      onSuccess(isSaved) {
        if (isSaved) {
          showToast(t('backups.saved'));
        }
      },
    },
  );

  if (!database) {
    return null;
  }
  return (
    <FormScreen
      action={{
        label: t('backups.save'),
        icon: 'tray-arrow-down',
        disabled: isOffline,
        isLoading: download.isPending,
        onPress: () => download.mutate(database.name),
      }}
    >
      <Section title={t('backups.included')} footer={t('backups.excluded')}>
        <ListRow
          icon="table"
          title={t('backups.contents.tables')}
          subtitle={t('common.rowCount', { count: database.rowCount })}
        />
        <ListRow
          icon="database-search-outline"
          title={t('backups.contents.queries')}
        />
        <ListRow icon="web" title={t('backups.contents.publishing')} />
        <ListRow
          icon="folder-outline"
          title={t('backups.contents.files')}
          subtitle={formatByteSize(database.storageBytes)}
        />
      </Section>
      <Card>
        <ListRow
          icon="backup-restore"
          title={t('backups.restore.title')}
          subtitle={t('backups.restore.subtitle')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </Card>
    </FormScreen>
  );
}
