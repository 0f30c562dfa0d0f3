import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import type { ActionSheetOptions } from '../../store/overlayStore';
import { Button, MoreButton, ScreenHeader } from '../ui';

interface EditorHeaderProps {
  databaseId: string;
  title: string;
  isMonospace?: boolean;
  canSave: boolean;
  isSaving: boolean;
  onSave: () => void;
  onDiscard?: () => void;
  onRename?: () => void;
  onDelete?: () => void;
}

/** The header of the query and function editors. An action without a handler is left out. */
export function EditorHeader({
  databaseId,
  title,
  isMonospace,
  canSave,
  isSaving,
  onSave,
  onDiscard,
  onRename,
  onDelete,
}: EditorHeaderProps) {
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(databaseId);

  const actions: ActionSheetOptions['actions'] = [
    canEdit &&
      onRename !== undefined && {
        label: t('common.rename'),
        icon: 'pencil-outline',
        disabled: !canWrite,
        onPress: onRename,
      },
    onDiscard !== undefined && {
      label: t('queries.discardChanges'),
      icon: 'restore',
      onPress: onDiscard,
    },
    canEdit &&
      onDelete !== undefined && {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        disabled: !canWrite,
        onPress: onDelete,
      },
  ];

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
      {actions.some(Boolean) && <MoreButton title={title} actions={actions} />}
    </ScreenHeader>
  );
}
