import { useTranslation } from 'react-i18next';
import {
  getComponentsResource,
  undeployComponent,
  type Component,
} from '../../api/componentsApi';
import { useCopyText } from '../../hooks/useCopyText';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation } from '../../hooks/useMutation';
import { usePermissions } from '../../hooks/usePermissions';
import type { Problem } from '../preview/ProblemRow';
import { ProblemSection } from '../preview/ProblemSection';
import { Button, Section, Sheet, Text } from '../ui';
import { RepublishRow } from './RepublishRow';

interface EmbedSheetProps {
  visible: boolean;
  component: Component;
  onProblemPress: (problem: Problem) => void;
  onClose: () => void;
}

/** Shows a deployed component's snippet, its live errors and the sites that include it. */
export function EmbedSheet({
  visible,
  component,
  onProblemPress,
  onClose,
}: EmbedSheetProps) {
  const { id, databaseId, snippet, publishedSites } = component;
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { confirm } = useDialogs();
  const { canEdit, canWrite } = usePermissions(databaseId);

  const undeployment = useMutation(api => undeployComponent(api, id), {
    successMessage: t('components.undeploy.done'),
    onSuccess(updatedComponent, resources) {
      resources.upsertItem(getComponentsResource(databaseId), updatedComponent);
      onClose();
    },
  });

  async function confirmUndeployment() {
    const isConfirmed = await confirm({
      title: t('components.undeploy.title'),
      message: t('components.undeploy.message'),
      confirmLabel: t('components.undeploy.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undeployment.mutate();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('components.embed.title')}
      onClose={onClose}
    >
      <ProblemSection
        title={t('components.liveErrors')}
        problems={component.renderErrors}
        onProblemPress={onProblemPress}
      />
      <Section footer={t('components.embed.hint')} isPadded>
        <Text variant="code" selectable>
          {snippet}
        </Text>
        <Button
          label={t('common.copy')}
          icon="content-copy"
          onPress={() => copyText(snippet)}
        />
      </Section>
      {canEdit && publishedSites.length > 0 && (
        <Section
          title={t('components.embed.sites')}
          footer={t('components.embed.sitesHint')}
        >
          {publishedSites.map(site => (
            <RepublishRow key={site.id} databaseId={databaseId} site={site} />
          ))}
        </Section>
      )}
      {canEdit && (
        <Button
          label={t('components.undeploy.action')}
          variant="plainDanger"
          disabled={!canWrite}
          isLoading={undeployment.isPending}
          onPress={confirmUndeployment}
        />
      )}
    </Sheet>
  );
}
