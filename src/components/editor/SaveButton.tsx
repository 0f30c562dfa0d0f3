import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { Button } from '../ui';

interface SaveButtonProps {
  databaseId: string;
  hasChanges: boolean;
  save: { isPending: boolean; mutate: () => void };
}

/** The Save button in an editor's header. A viewer has none. */
export function SaveButton({ databaseId, hasChanges, save }: SaveButtonProps) {
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(databaseId);
  if (!canEdit) {
    return null;
  }
  return (
    <Button
      label={t('common.save')}
      variant="plain"
      isCompact
      disabled={!canWrite || !hasChanges}
      isLoading={save.isPending}
      onPress={save.mutate}
    />
  );
}
