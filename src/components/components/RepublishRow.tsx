import { useTranslation } from 'react-i18next';
import { getComponentsResource, type Component } from '../../api/componentsApi';
import { getSitesResource, publishSite } from '../../api/sitesApi';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { Badge, Button, ListRow } from '../ui';

interface RepublishRowProps {
  databaseId: string;
  site: Component['publishedSites'][number];
}

export function RepublishRow({ databaseId, site }: RepublishRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const publication = useMutation(api => publishSite(api, site.id), {
    successMessage: t('sites.published'),
    invalidates: [
      getSitesResource(databaseId).key,
      getComponentsResource(databaseId).key,
    ],
  });

  if (!site.isOutdated) {
    return (
      <ListRow
        title={site.slug}
        isMonospace
        trailing={
          <Badge tone="success" label={t('components.embed.upToDate')} />
        }
      />
    );
  }
  return (
    <ListRow
      title={site.slug}
      subtitle={t('components.embed.outdated')}
      isMonospace
      accessory={
        <Button
          label={t('components.embed.republish')}
          accessibilityLabel={t('components.embed.republishSite', {
            slug: site.slug,
          })}
          variant="plain"
          isCompact
          disabled={isOffline}
          isLoading={publication.isPending}
          onPress={publication.mutate}
        />
      }
    />
  );
}
