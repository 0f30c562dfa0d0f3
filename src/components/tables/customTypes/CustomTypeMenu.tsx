import { useTranslation } from 'react-i18next';
import {
  deleteCustomType,
  getCustomTypesResource,
  type CustomType,
} from '../../../api/customTypesApi';
import { useDialogs } from '../../../hooks/useDialogs';
import { useMutation } from '../../../hooks/useMutation';
import { usePermissions } from '../../../hooks/usePermissions';
import { MoreButton } from '../../ui';

interface CustomTypeMenuProps {
  customType: CustomType;
  onDeleted: () => void;
}

export function CustomTypeMenu({ customType, onDeleted }: CustomTypeMenuProps) {
  const { id, databaseId, name } = customType;
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { canWrite } = usePermissions(databaseId);
  const deletion = useMutation(deleteCustomType, {
    onSuccess: (_, resources) => {
      resources.removeItem(getCustomTypesResource(databaseId), id);
      onDeleted();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tables.customTypes.deleteTitle', { name }),
      message: t('tables.customTypes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate(id);
    }
  }

  return (
    <MoreButton
      title={name}
      actions={[
        {
          label: t('tables.customTypes.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          disabled: !canWrite,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
