import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSitesResource } from '../../api/sitesApi';
import { SiteBrowser } from '../../components/sites/SiteBrowser';
import {
  ErrorState,
  IconButton,
  ResourceView,
  ScreenHeader,
} from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useResourceItem } from '../../hooks/useResourceItem';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';

export function LiveSiteScreen({ route }: ScreenProps<'LiveSite'>) {
  const { databaseId, siteId } = route.params;
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showError } = useToast();
  const siteState = useResourceItem(getSitesResource(databaseId), siteId);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ResourceView resource={siteState}>
      {({ slug, url }) => (
        <>
          <ScreenHeader title={slug} isMonospace>
            <IconButton
              icon="share-variant-outline"
              label={t('sites.share')}
              onPress={() => sharing.shareUrl(url).catch(showError)}
            />
            <IconButton
              icon="open-in-new"
              label={t('common.openInBrowser')}
              onPress={() => sharing.openUrl(url).catch(showError)}
            />
          </ScreenHeader>
          {hasFailed ? (
            <ErrorState
              error={t('sites.live.loadFailed')}
              onRetry={() => setHasFailed(false)}
            />
          ) : (
            <SiteBrowser url={url} onError={() => setHasFailed(true)} />
          )}
        </>
      )}
    </ResourceView>
  );
}
