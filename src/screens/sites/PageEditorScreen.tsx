import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSitesResource, type Site } from '../../api/sitesApi';
import { InsertButton } from '../../components/components/InsertButton';
import { createLinkSnippet } from '../../components/components/snippets';
import { useComponentSnippets } from '../../components/components/useComponentSnippets';
import { SaveButton } from '../../components/editor/SaveButton';
import { TabbedEditor } from '../../components/editor/TabbedEditor';
import { useEditorTabs } from '../../components/editor/useEditorTabs';
import { PreviewPane } from '../../components/preview/PreviewPane';
import type { Problem } from '../../components/preview/ProblemRow';
import { openSiteProblem } from '../../components/sites/openSiteProblem';
import { PageDetailsFields } from '../../components/sites/PageDetailsFields';
import { usePageEditor } from '../../components/sites/usePageEditor';
import {
  MoreButton,
  ResourceView,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { usePermissions } from '../../hooks/usePermissions';
import type { ScreenProps } from '../../navigation/types';

export function PageEditorScreen(props: ScreenProps<'PageEditor'>) {
  const { databaseId, siteId } = props.route.params;
  const siteState = useEditedItem(getSitesResource(databaseId), siteId);
  return (
    <ResourceView resource={siteState}>
      {site => site && <PageEditor {...props} site={site} />}
    </ResourceView>
  );
}

interface PageEditorProps extends ScreenProps<'PageEditor'> {
  site: Site;
}

function PageEditor({ navigation, route, site }: PageEditorProps) {
  const { databaseId, pageId, line = null } = route.params;
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const tabs = useEditorTabs<'html', 'preview'>({ source: 'html', line });
  const { draft, save, fieldErrors, editDetails, confirmDeletion, isNew } =
    usePageEditor(site, pageId, tabs);
  const componentSnippets = useComponentSnippets(databaseId);
  const [isCodeFocused, setIsCodeFocused] = useState(false);
  const isTypingCode = useKeyboardVisibility() && isCodeFocused;
  const page = draft.values;

  const linkSnippets = {
    title: t('sites.page.links'),
    snippets: site.pages.map(linkedPage => ({
      label: linkedPage.path,
      text: createLinkSnippet(linkedPage),
    })),
  };

  function showProblem(problem: Problem) {
    if (problem.componentId === null && problem.source === 'html') {
      tabs.showPosition({ source: 'html', line: problem.line });
    } else {
      openSiteProblem(navigation, site, problem);
    }
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }

  return (
    <>
      <ScreenHeader title={t(isNew ? 'sites.page.new' : 'sites.page.edit')}>
        <SaveButton
          databaseId={databaseId}
          hasChanges={draft.hasChanges || isNew}
          save={save}
        />
        {canEdit && !isNew && (
          <MoreButton
            title={page.path}
            actions={[
              {
                label: t('sites.page.delete'),
                icon: 'trash-can-outline',
                isDestructive: true,
                disabled: !canWrite,
                onPress: confirmDeletion,
              },
            ]}
          />
        )}
      </ScreenHeader>
      <TabbedEditor
        tabs={tabs}
        values={page}
        onChange={(_source, html) => draft.setFields({ html })}
        readOnly={!canEdit}
        header={
          tabs.activeTab === 'html' &&
          !isTypingCode && (
            <PageDetailsFields
              page={page}
              errors={fieldErrors}
              disabled={!canEdit}
              onChange={editDetails}
            />
          )
        }
        sources={[
          {
            name: 'html',
            label: t('editor.sources.html'),
            language: 'html',
            placeholder: t('sites.page.placeholder'),
            onFocusChange: setIsCodeFocused,
            accessory: (
              <InsertButton
                databaseId={databaseId}
                language="html"
                editor={tabs}
                groups={[componentSnippets, linkSnippets]}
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
                target={{
                  type: 'page',
                  page: { ...page, css: site.css, headHtml: site.headHtml },
                }}
                onProblemPress={showProblem}
              />
            ),
          },
        ]}
      />
    </>
  );
}
