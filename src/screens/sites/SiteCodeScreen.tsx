import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ApiClient } from '../../api/apiClient';
import {
  getSitesResource,
  HOME_PAGE_PATH,
  updateSite,
  type Site,
} from '../../api/sitesApi';
import { InsertButton } from '../../components/components/InsertButton';
import { SaveButton } from '../../components/editor/SaveButton';
import { TabbedEditor } from '../../components/editor/TabbedEditor';
import { useEditorTabs } from '../../components/editor/useEditorTabs';
import { PreviewPane } from '../../components/preview/PreviewPane';
import type { Problem } from '../../components/preview/ProblemRow';
import { openSiteProblem } from '../../components/sites/openSiteProblem';
import { ResourceView, ScreenHeader, Skeleton } from '../../components/ui';
import { useSessionServices } from '../../context/SessionContext';
import { useDraftEdits } from '../../hooks/useDraftEdits';
import { useEditedItem } from '../../hooks/useEditedItem';
import { useMutation } from '../../hooks/useMutation';
import { usePermissions } from '../../hooks/usePermissions';
import type { ScreenProps } from '../../navigation/types';

const draftSchema = z
  .object({ css: z.string(), headHtml: z.string() })
  .partial();

/** Edits the CSS and the head HTML that every page of a site shares. */
export function SiteCodeScreen(props: ScreenProps<'SiteCode'>) {
  const { databaseId, siteId } = props.route.params;
  const siteState = useEditedItem(getSitesResource(databaseId), siteId);
  return (
    <ResourceView resource={siteState}>
      {site => site && <SiteCodeEditor {...props} site={site} />}
    </ResourceView>
  );
}

interface SiteCodeEditorProps extends ScreenProps<'SiteCode'> {
  site: Site;
}

function SiteCodeEditor({ navigation, route, site }: SiteCodeEditorProps) {
  const { databaseId, source, line = null } = route.params;
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const { canEdit } = usePermissions(databaseId);
  const tabs = useEditorTabs<'css' | 'headHtml', 'preview'>({ source, line });
  const draft = useDraftEdits(
    databaseId,
    `site/${site.id}/code`,
    { css: site.css, headHtml: site.headHtml },
    draftSchema,
  );
  const homePage = site.pages.find(({ path }) => path === HOME_PAGE_PATH);
  const previewPage = {
    path: HOME_PAGE_PATH,
    title: '',
    html: '',
    ...homePage,
    ...draft.values,
  };

  async function saveChanges(api: ApiClient): Promise<void> {
    const changes = draft.getChanges(await tabs.getSources());
    resources.upsertItem(
      getSitesResource(databaseId),
      await updateSite(api, site.id, changes),
    );
    draft.markSaved(changes);
  }

  const save = useMutation(saveChanges, { successMessage: t('common.saved') });

  function showProblem(problem: Problem) {
    if (
      problem.componentId === null &&
      (problem.source === 'css' || problem.source === 'headHtml')
    ) {
      tabs.showPosition({ source: problem.source, line: problem.line });
    } else {
      openSiteProblem(navigation, site, {
        ...problem,
        pagePath: HOME_PAGE_PATH,
      });
    }
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }

  return (
    <>
      <ScreenHeader>
        <SaveButton
          databaseId={databaseId}
          hasChanges={draft.hasChanges}
          save={save}
        />
      </ScreenHeader>
      <TabbedEditor
        tabs={tabs}
        values={draft.values}
        onChange={(name, value) => draft.setFields({ [name]: value })}
        readOnly={!canEdit}
        sources={[
          {
            name: 'css',
            label: t('editor.sources.css'),
            language: 'css',
            placeholder: t('sites.code.cssHint'),
            accessory: (
              <InsertButton
                databaseId={databaseId}
                language="css"
                editor={tabs}
              />
            ),
          },
          {
            name: 'headHtml',
            label: t('editor.sources.headHtml'),
            language: 'html',
            placeholder: t('sites.code.headHtmlHint'),
            accessory: (
              <InsertButton
                databaseId={databaseId}
                language="html"
                editor={tabs}
              />
            ),
          },
        ]}
        panes={[
          {
            name: 'preview',
            label: t('editor.preview.title'),
            content: (
              <PreviewPane
                databaseId={databaseId}
                target={{ type: 'page', page: previewPage }}
                onProblemPress={showProblem}
              />
            ),
          },
        ]}
      />
    </>
  );
}
