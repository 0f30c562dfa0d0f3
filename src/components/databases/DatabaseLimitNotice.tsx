import { useTranslation } from 'react-i18next';
import { databasesResource } from '../../api/databasesApi';
import { useResource } from '../../hooks/useResource';
import { Notice } from '../ui';

const MAX_DATABASE_COUNT = 3;

/** Renders nothing while the user's plan allows another database. */
export function DatabaseLimitNotice() {
  const { t } = useTranslation();
  const { data: databases = [] } = useResource(databasesResource);
  const ownedCount = databases.filter(({ role }) => role === 'owner').length;

  if (ownedCount < MAX_DATABASE_COUNT) {
    return null;
  }
  return <Notice tone="warning" message={t('databases.create.limitReached')} />;
}
