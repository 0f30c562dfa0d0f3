import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { Button, MoreButton, ScreenHeader } from '../ui';

interface EditorHeaderProps {
  databaseId: string;
  title: string;
  isMonospace?: boolean;
  canSave: boolean;
  isSaving: boolean;
  onSave: () => void;
  onRename?: () => void;
  /** Undefined for an object that has not been saved yet. */
  onDelete?: () => void;
}

/** The header of the query and function editors. */
export function EditorHeader({
  databaseId,
  title,
  isMonospace,
  canSave,
  isSaving,
  onSave,
  onRename,
  onDelete,
}: EditorHeaderProps) {
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(databaseId);

  return (
    <ScreenHeader title={title} isMonospace={isMonospace}>
      {canEdit && (
        <Button
          variant="plain"
          isCompact
          label={t('common.save')}
          disabled={!canWrite || !canSave}
          isLoading={isSaving}
          onPress={onSave}
        />
      )}
      {canEdit && onDelete && (
        <MoreButton
          title={title}
          actions={[
            onRename !== undefined && {
              label: t('common.rename'),
              icon: 'pencil-outline',
              disabled: !canWrite,
              onPress: onRename,
            },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              disabled: !canWrite,
              onPress: onDelete,
            },
          ]}
        />
      )}
    </ScreenHeader>
  );
}
