import { useTranslation } from 'react-i18next';
import {
  deleteCustomType,
  getCustomTypesResource,
  type CustomType,
} from '../../../api/customTypesApi';
import { useSessionServices } from '../../../context/SessionContext';
import { useDialogs } from '../../../hooks/useDialogs';
import { useMutation } from '../../../hooks/useMutation';

/** Returns a function that deletes a datatype after a confirmation. */
export function useCustomTypeDeletion(
  onDeleted: () => void,
): (customType: CustomType) => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { resources } = useSessionServices();
  const deletion = useMutation(async (api, { id, databaseId }: CustomType) => {
    await deleteCustomType(api, id);
    resources.removeItem(getCustomTypesResource(databaseId), id);
    onDeleted();
  });

  return async customType => {
    const isConfirmed = await confirm({
      title: t('common.deleteTitle', { name: customType.name }),
      message: t('tables.customTypes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate(customType);
    }
  };
}
