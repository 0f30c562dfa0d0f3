import { useTranslation } from 'react-i18next';
import {
  deleteComponent,
  getComponentsResource,
  updateComponent,
  type Component,
} from '../../api/componentsApi';
import { getSitesResource } from '../../api/sitesApi';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation } from '../../hooks/useMutation';
import { usePermissions } from '../../hooks/usePermissions';
import { useToast } from '../../hooks/useToast';
import {
  exportComponentPackage,
  type PackageFormat,
} from '../../usecases/components/ExportComponentPackageUseCase';
import { MoreButton } from '../ui';
import { getComponentNameField } from './componentNamePrompt';

interface ComponentMoreButtonProps {
  /** With its unsaved edits, which an export includes. */
  component: Component;
  boundSql: string;
  onDeleted: () => void;
}

export function ComponentMoreButton({
  component,
  boundSql,
  onDeleted,
}: ComponentMoreButtonProps) {
  const { id, databaseId, name } = component;
  const { t } = useTranslation();
  const deviceServices = useDeviceServices();
  const { api, resources } = useSessionServices();
  const { confirm, prompt } = useDialogs();
  const { showToast, showError } = useToast();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const componentsResource = getComponentsResource(databaseId);

  const deletion = useMutation(() => deleteComponent(api, id), {
    invalidates: [getSitesResource(databaseId).key],
    onSuccess() {
      onDeleted();
      resources.removeItem(componentsResource, id);
    },
  });

  function promptForName() {
    prompt({
      ...getComponentNameField(t),
      title: t('components.rename.title'),
      message: t('components.rename.message'),
      confirmLabel: t('common.rename'),
      initialValue: name,
      onSubmit: async newName =>
        resources.upsertItem(
          componentsResource,
          await updateComponent(api, id, { name: newName }),
        ),
    });
  }

  async function exportPackage(format: PackageFormat) {
    try {
      if (
        await exportComponentPackage(
          deviceServices,
          { ...component, sql: boundSql },
          format,
        )
      ) {
        showToast(t('components.export.done'));
      }
    } catch (error) {
      showError(error);
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('common.deleteTitle', { name }),
      message: t(`components.delete.${component.status}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate();
    }
  }

  return (
    <MoreButton
      title={name}
      actions={[
        canEdit && {
          label: t('common.rename'),
          icon: 'pencil-outline',
          disabled: !canWrite,
          onPress: promptForName,
        },
        {
          label: t('components.export.zip'),
          icon: 'folder-zip-outline',
          onPress: () => exportPackage('zip'),
        },
        {
          label: t('components.export.json'),
          icon: 'code-json',
          onPress: () => exportPackage('json'),
        },
        canEdit && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          disabled: !canWrite,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
