import { useTranslation } from 'react-i18next';
import {
  getSitesResource,
  HOME_PAGE_PATH,
  type Site,
} from '../../api/sitesApi';
import { RefusedReleaseSheet } from '../../components/components/RefusedReleaseSheet';
import type { Problem } from '../../components/preview/ProblemRow';
import { ProblemSection } from '../../components/preview/ProblemSection';
import { openSiteProblem } from '../../components/sites/openSiteProblem';
import { SiteStatusCard } from '../../components/sites/SiteStatusCard';
import { useSiteActions } from '../../components/sites/useSiteActions';
import {
  FormScreen,
  ListRow,
  MoreButton,
  ResourceView,
  ScreenHeader,
  Section,
  type ButtonProps,
} from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import { usePreviewSources } from '../../hooks/usePreview';
import { useResourceItem } from '../../hooks/useResourceItem';
import type { ScreenProps } from '../../navigation/types';

export function SiteEditorScreen({
  navigation,
  route,
}: ScreenProps<'SiteEditor'>) {
  const { databaseId, siteId } = route.params;
  const siteState = useResourceItem(getSitesResource(databaseId), siteId);
  usePreviewSources(databaseId);
  return (
    <ResourceView resource={siteState}>
      {site => <SiteEditor navigation={navigation} site={site} />}
    </ResourceView>
  );
}

interface SiteEditorProps {
  navigation: ScreenProps<'SiteEditor'>['navigation'];
  site: Site;
}

function SiteEditor({ navigation, site }: SiteEditorProps) {
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(site.databaseId);
  const actions = useSiteActions(site);
  const siteParams = { databaseId: site.databaseId, siteId: site.id };
  const showProblem = (problem: Problem) =>
    openSiteProblem(navigation, site, problem);

  const publishAction: ButtonProps = {
    label: t('sites.publish'),
    icon: 'rocket-launch-outline',
    disabled: !canWrite,
    isLoading: actions.publication.isPending,
    onPress: actions.publication.mutate,
  };
  const unpublishAction: ButtonProps = {
    label: t('sites.unpublish.action'),
    disabled: !canWrite,
    isLoading: actions.isUnpublishing,
    onPress: actions.confirmUnpublish,
  };

  return (
    <>
      <ScreenHeader title={site.slug} isMonospace>
        {canEdit && (
          <MoreButton
            title={site.slug}
            actions={[
              {
                label: t('sites.slug.change'),
                icon: 'pencil-outline',
                disabled: !canWrite,
                onPress: actions.promptForSlug,
              },
              {
                label: t('sites.delete.action'),
                icon: 'trash-can-outline',
                isDestructive: true,
                disabled: !canWrite,
                onPress: actions.confirmDeletion,
              },
            ]}
          />
        )}
      </ScreenHeader>
      <FormScreen
        action={canEdit ? publishAction : undefined}
        secondaryAction={
          site.status === 'published' ? unpublishAction : undefined
        }
      >
        <SiteStatusCard
          site={site}
          onOpen={() => navigation.navigate('LiveSite', siteParams)}
        />
        <ProblemSection
          title={t('components.liveErrors')}
          problems={site.renderErrors}
          onProblemPress={showProblem}
        />
        <Section title={t('sites.pages')}>
          {site.pages.map(page => (
            <ListRow
              key={page.id}
              title={page.title || t('sites.page.untitled')}
              subtitle={page.path}
              icon={
                page.path === HOME_PAGE_PATH
                  ? 'home-outline'
                  : 'file-document-outline'
              }
              isSubtitleMonospace
              onPress={() =>
                navigation.navigate('PageEditor', {
                  ...siteParams,
                  pageId: page.id,
                })
              }
            />
          ))}
          {canEdit && (
            <ListRow
              title={t('sites.page.add')}
              icon="plus"
              disabled={!canWrite}
              hasChevron={false}
              onPress={() => navigation.navigate('PageEditor', siteParams)}
            />
          )}
        </Section>
        <Section title={t('sites.code.title')}>
          <ListRow
            title={t('sites.code.css')}
            subtitle={t('sites.code.cssHint')}
            icon="palette-outline"
            onPress={() =>
              navigation.navigate('SiteCode', { ...siteParams, source: 'css' })
            }
          />
          <ListRow
            title={t('editor.sources.headHtml')}
            subtitle={t('sites.code.headHtmlHint')}
            icon="code-tags"
            onPress={() =>
              navigation.navigate('SiteCode', {
                ...siteParams,
                source: 'headHtml',
              })
            }
          />
        </Section>
      </FormScreen>
      <RefusedReleaseSheet
        title={t('sites.notPublished')}
        errors={actions.releaseErrors}
        onProblemPress={showProblem}
      />
    </>
  );
}
