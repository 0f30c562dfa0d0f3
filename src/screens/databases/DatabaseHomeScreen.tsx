import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView, ScreenHeader } from '../../components/ui';
import { useDatabase } from '../../hooks/useDatabase';
import { useToast } from '../../hooks/useToast';
import { DatabaseTabs } from '../../navigation/DatabaseTabs';
import type { ScreenProps } from '../../navigation/types';

export function DatabaseHomeScreen({
  navigation,
  route,
}: ScreenProps<'DatabaseHome'>) {
  const { databaseId, initialTab } = route.params;
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const database = useDatabase(databaseId);
  const previousDatabase = useRef(database.data);

  // Closes the database's screens once it is deleted or the user's membership ends.
  useEffect(() => {
    const removedDatabase = database.data
      ? undefined
      : previousDatabase.current;
    previousDatabase.current = database.data;
    if (removedDatabase) {
      navigation.popTo('DatabaseList');
      if (removedDatabase.role !== 'owner') {
        showWarning(t('databases.unavailable', { name: removedDatabase.name }));
      }
    }
  }, [database.data, navigation, showWarning, t]);

  return (
    <>
      <ScreenHeader title={database.data?.name} />
      <ResourceView resource={database}>
        {() => <DatabaseTabs databaseId={databaseId} initialTab={initialTab} />}
      </ResourceView>
    </>
  );
}
