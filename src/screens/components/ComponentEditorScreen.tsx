import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProblemSource } from '../../../engine/protocol/rendering';
import { getComponentsResource, type Component } from '../../api/componentsApi';
import { BoundQueryPane } from '../../components/components/BoundQueryPane';
import { ComponentMoreButton } from '../../components/components/ComponentMoreButton';
import { ComponentStarterBar } from '../../components/components/ComponentStarterBar';
import { DeployBar } from '../../components/components/DeployBar';
import { EmbedSheet } from '../../components/components/EmbedSheet';
import { InsertButton } from '../../components/components/InsertButton';
import { PublicFormSheet } from '../../components/components/PublicFormSheet';
import { RefusedReleaseSheet } from '../../components/components/RefusedReleaseSheet';
import { TemplateInsertButton } from '../../components/components/TemplateInsertButton';
import {
  useComponentEditor,
  type ComponentPaneName,
  type ComponentSourceName,
} from '../../components/components/useComponentEditor';
import { SaveButton } from '../../components/editor/SaveButton';
import { TabbedEditor } from '../../components/editor/TabbedEditor';
import {
  useEditorTabs,
  type SourcePosition,
} from '../../components/editor/useEditorTabs';
import { PreviewPane } from '../../components/preview/PreviewPane';
import type { Problem } from '../../components/preview/ProblemRow';
import {
  EmptyState,
  ResourceView,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { useBoundQuery } from '../../hooks/useBoundQuery';
import { useEditedItem } from '../../hooks/useEditedItem';
import { usePermissions } from '../../hooks/usePermissions';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';

const EXAMPLES = {
  html: '{{#rows}}\n  <p>{{name}}</p>\n{{/rows}}',
  css: 'p {\n  color: teal;\n}',
  js: 'console.log(root.innerText);',
};

export function ComponentEditorScreen(props: ScreenProps<'ComponentEditor'>) {
  const { databaseId, componentId } = props.route.params;
  const component = useEditedItem(
    getComponentsResource(databaseId),
    componentId,
  );
  return (
    <ResourceView resource={component}>
      {savedComponent =>
        savedComponent && (
          <ComponentEditor {...props} savedComponent={savedComponent} />
        )
      }
    </ResourceView>
  );
}

function getTabPosition({ source, line }: SourcePosition<ProblemSource>) {
  return { source: source === 'headHtml' ? 'html' : source, line };
}

interface ComponentEditorProps extends ScreenProps<'ComponentEditor'> {
  savedComponent: Component;
}

function ComponentEditor({
  navigation,
  route,
  savedComponent,
}: ComponentEditorProps) {
  const { databaseId, componentId, position } = route.params;
  const { t } = useTranslation();
  const { canEdit } = usePermissions(databaseId);
  const tabs = useEditorTabs<ComponentSourceName, ComponentPaneName>(
    getTabPosition(position ?? { source: 'html', line: null }),
  );
  const { draft, save, deployment, releaseErrors } = useComponentEditor(
    savedComponent,
    tabs,
  );
  const component = { ...savedComponent, ...draft.values };
  const isEmpty = component.html === '' && component.js === '';
  const boundQuery = useBoundQuery(databaseId, component.queryId);
  const [openSheet, setOpenSheet] = useState<'embed' | 'form' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function showProblem(problem: Problem) {
    closeSheet();
    if (problem.componentId && problem.componentId !== componentId) {
      navigation.push('ComponentEditor', {
        databaseId,
        componentId: problem.componentId,
        position: problem,
      });
    } else {
      tabs.showPosition(getTabPosition(problem));
    }
  }

  async function deployAndShowSnippet() {
    if (await deployment.mutate()) {
      setOpenSheet('embed');
    }
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }

  return (
    <>
      <ScreenHeader title={component.name} isMonospace>
        <SaveButton
          databaseId={databaseId}
          hasChanges={draft.hasChanges}
          save={save}
        />
        <ComponentMoreButton
          component={component}
          boundSql={boundQuery.query?.sql ?? ''}
          onDeleted={() => {
            draft.discardEdits();
            closeScreen(navigation);
          }}
        />
      </ScreenHeader>
      <TabbedEditor
        tabs={tabs}
        values={component}
        onChange={(source, value) => draft.setFields({ [source]: value })}
        readOnly={!canEdit}
        header={
          tabs.activeTab === 'html' &&
          component.html === '' && (
            <ComponentStarterBar
              component={component}
              boundQuery={boundQuery}
              onApply={draft.setFields}
              onOpenForm={() => setOpenSheet('form')}
            />
          )
        }
        sources={[
          {
            name: 'html',
            label: t('editor.sources.html'),
            language: 'html',
            placeholder: `<!-- ${t('components.placeholders.html')} -->\n${EXAMPLES.html}`,
            accessory: (
              <TemplateInsertButton
                component={component}
                columns={boundQuery.analysis?.resultColumns ?? []}
                editor={tabs}
                onOpenForm={() => setOpenSheet('form')}
              />
            ),
          },
          {
            name: 'css',
            label: t('editor.sources.css'),
            language: 'css',
            placeholder: `/* ${t('components.placeholders.css')} */\n${EXAMPLES.css}`,
            accessory: (
              <InsertButton
                databaseId={databaseId}
                language="css"
                editor={tabs}
              />
            ),
          },
          {
            name: 'js',
            label: t('editor.sources.js'),
            language: 'javascript',
            placeholder: `// ${t('components.placeholders.js')}\n${EXAMPLES.js}`,
          },
        ]}
        panes={[
          {
            name: 'query',
            label: t('editor.sources.query'),
            content: (
              <BoundQueryPane
                component={component}
                boundQuery={boundQuery}
                onQueryChange={queryId => draft.setFields({ queryId })}
                onOpenForm={() => setOpenSheet('form')}
              />
            ),
          },
          {
            name: 'preview',
            label: t('editor.preview.title'),
            content: isEmpty ? (
              <EmptyState
                icon="code-tags"
                title={t('components.emptyPreview.title')}
                message={t('components.emptyPreview.message')}
              />
            ) : (
              <PreviewPane
                databaseId={databaseId}
                target={{ type: 'component', componentId }}
                editedComponent={component}
                onProblemPress={showProblem}
              />
            ),
          },
        ]}
        footer={
          <DeployBar
            component={component}
            isDeploying={deployment.isPending}
            onDeploy={deployAndShowSnippet}
            onShowEmbed={() => setOpenSheet('embed')}
          />
        }
      />
      <PublicFormSheet
        visible={openSheet === 'form'}
        component={component}
        onApply={draft.setFields}
        onClose={closeSheet}
      />
      <EmbedSheet
        visible={openSheet === 'embed'}
        component={component}
        onProblemPress={showProblem}
        onClose={closeSheet}
      />
      <RefusedReleaseSheet
        title={t('components.notDeployed')}
        errors={releaseErrors}
        onProblemPress={showProblem}
      />
    </>
  );
}
