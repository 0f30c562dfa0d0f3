import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  createSite,
  getSitesResource,
  HOME_PAGE_PATH,
  type PageFields,
} from '../../api/sitesApi';
import { ReleaseBadge } from '../../components/components/ReleaseBadge';
import { getSlugField, suggestSlug } from '../../components/sites/slugPrompt';
import { IconTile, ListRow, ResourceList } from '../../components/ui';
import { useSessionServices } from '../../context/SessionContext';
import { useDatabase } from '../../hooks/useDatabase';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { DatabaseTabProps, RootNavigation } from '../../navigation/types';

/** A new site's own, editable CSS: a readable page before the user has written any. */
const INITIAL_CSS = `body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1rem;
  font: 1rem/1.5 system-ui, sans-serif;
}

img {
  max-width: 100%;
}

th,
td {
  padding: 0.25rem 1rem 0.25rem 0;
  text-align: left;
}
`;

function createHomePage(slug: string): PageFields {
  const words = slug.replaceAll('-', ' ');
  const title = words.charAt(0).toUpperCase() + words.slice(1);
  return { path: HOME_PAGE_PATH, title, html: `<h1>${title}</h1>\n` };
}

export function SitesTab({ databaseId }: DatabaseTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { api, resources } = useSessionServices();
  const { prompt } = useDialogs();
  const { canEdit } = usePermissions(databaseId);
  const databaseName = useDatabase(databaseId).data?.name ?? '';
  const sites = useResource(getSitesResource(databaseId));

  function openSite(siteId: string) {
    navigation.navigate('SiteEditor', { databaseId, siteId });
  }

  async function createAndOpenSite(slug: string) {
    const site = await createSite(api, {
      databaseId,
      slug,
      css: INITIAL_CSS,
      pages: [createHomePage(slug)],
    });
    resources.upsertItem(getSitesResource(databaseId), site);
    openSite(site.id);
  }

  function promptForSite() {
    prompt({
      ...getSlugField(t),
      initialValue: sites.data?.length ? '' : suggestSlug(databaseName),
      title: t('sites.create.title'),
      message: t('sites.create.message'),
      confirmLabel: t('common.create'),
      onSubmit: createAndOpenSite,
    });
  }

  const createAddAction = useWriteAction(databaseId, promptForSite);

  return (
    <ResourceList
      resource={sites}
      getKey={site => site.id}
      addButton={createAddAction(t('sites.add'))}
      emptyState={{
        icon: 'web',
        title: t('sites.emptyTitle'),
        message: t(canEdit ? 'sites.emptyMessage' : 'sites.emptyViewerMessage'),
        action: createAddAction(t('sites.create.action')),
      }}
      renderItem={site => (
        <ListRow
          title={site.slug}
          subtitle={t('sites.pageCount', { count: site.pages.length })}
          leading={<IconTile icon="web" />}
          trailing={<ReleaseBadge subject={site} />}
          hasChevron={false}
          isMonospace
          onPress={() => openSite(site.id)}
        />
      )}
    />
  );
}
