import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../hooks/useDatabase';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../ui';

export function StorageUsage({ databaseId }: { databaseId: string }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { data: database } = useDatabase(databaseId);

  return database ? (
    <Text variant="caption" color="textMuted" align="center">
      {t('files.storageUsed', {
        used: formatByteSize(database.storageBytes),
        limit: formatByteSize(database.limits.storageBytes),
      })}
    </Text>
  ) : null;
}
