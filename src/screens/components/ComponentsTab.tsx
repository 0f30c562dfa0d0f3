import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  createComponent,
  getComponentsResource,
  type Component,
} from '../../api/componentsApi';
import { getComponentNameField } from '../../components/components/componentNamePrompt';
import { ImportSheet } from '../../components/components/ImportSheet';
import { ReleaseBadge } from '../../components/components/ReleaseBadge';
import { usePackagePicker } from '../../components/components/usePackagePicker';
import { IconTile, ListRow, ResourceList, Section } from '../../components/ui';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermissions } from '../../hooks/usePermissions';
import { usePreviewSources } from '../../hooks/usePreview';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { DatabaseTabProps, RootNavigation } from '../../navigation/types';

export function ComponentsTab({ databaseId }: DatabaseTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { api, resources } = useSessionServices();
  const { prompt } = useDialogs();
  const { formatRelativeTime } = useFormatters();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const { components } = usePreviewSources(databaseId);
  const packagePicker = usePackagePicker();

  function openComponent({ id }: Component) {
    navigation.navigate('ComponentEditor', { databaseId, componentId: id });
  }

  function openNewComponent(component: Component) {
    resources.upsertItem(getComponentsResource(databaseId), component);
    openComponent(component);
  }

  function promptForComponent() {
    prompt({
      ...getComponentNameField(t),
      title: t('components.create.title'),
      message: t('components.create.message'),
      confirmLabel: t('common.create'),
      onSubmit: name =>
        createComponent(api, { databaseId, name }).then(openNewComponent),
    });
  }

  const createAddAction = useWriteAction(databaseId, promptForComponent);

  return (
    <>
      <ResourceList
        resource={components}
        getKey={component => component.id}
        addButton={createAddAction(t('components.add'))}
        emptyState={{
          icon: 'code-tags',
          title: t('components.emptyTitle'),
          message: t(
            canEdit
              ? 'components.emptyMessage'
              : 'components.emptyViewerMessage',
          ),
          action: createAddAction(t('components.create.action')),
        }}
        footer={
          canEdit && (
            <Section title={t('common.tools')}>
              <ListRow
                icon="package-variant-closed"
                title={t('components.import.title')}
                subtitle={t('components.import.summary')}
                accessibilityLabel={t('components.import.title')}
                disabled={!canWrite}
                onPress={packagePicker.pickPackage}
              />
            </Section>
          )
        }
        renderItem={component => (
          <ListRow
            title={component.name}
            subtitle={t(`components.updated.${component.source}`, {
              time: formatRelativeTime(component.updatedAt),
            })}
            leading={
              <IconTile icon={component.form ? 'form-select' : 'code-tags'} />
            }
            trailing={<ReleaseBadge subject={component} />}
            hasChevron={false}
            isMonospace
            onPress={() => openComponent(component)}
          />
        )}
      />
      <ImportSheet
        databaseId={databaseId}
        picker={packagePicker}
        onImported={openNewComponent}
      />
    </>
  );
}
