import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getQueriesResource } from '../../api/queriesApi';
import { FunctionsRow } from '../../components/queries/functions/FunctionsRow';
import { summarizeCode } from '../../components/queries/summarizeCode';
import {
  Badge,
  IconTile,
  ListRow,
  ResourceList,
  Section,
} from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import type { DatabaseTabProps, RootNavigation } from '../../navigation/types';

export function QueriesTab({ databaseId }: DatabaseTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { canEdit } = usePermissions(databaseId);
  const queries = useResource(getQueriesResource(databaseId));

  const openEditor = (queryId?: string) =>
    navigation.navigate('QueryEditor', { databaseId, queryId });

  // A viewer and an offline user can open a new query too, since running a SELECT writes nothing.
  return (
    <ResourceList
      resource={queries}
      getKey={query => query.id}
      addButton={{ label: t('queries.add'), onPress: () => openEditor() }}
      footer={
        <Section title={t('common.tools')}>
          <FunctionsRow databaseId={databaseId} />
        </Section>
      }
      emptyState={{
        icon: 'database-search-outline',
        title: t('queries.emptyTitle'),
        message: t(
          canEdit ? 'queries.emptyMessage' : 'queries.emptyViewerMessage',
        ),
        action: { label: t('queries.write'), onPress: () => openEditor() },
      }}
      renderItem={query => (
        <ListRow
          leading={<IconTile icon="database-search-outline" />}
          title={query.name}
          subtitle={summarizeCode(query.sql)}
          isSubtitleMonospace
          trailing={query.isScript && <Badge label={t('queries.script')} />}
          hasChevron={false}
          onPress={() => openEditor(query.id)}
        />
      )}
    />
  );
}
