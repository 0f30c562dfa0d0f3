import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { SaveButton } from './SaveButton';
import { MoreButton, ScreenHeader } from '../ui';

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

/** The header of the query, function and datatype editors. */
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
      <SaveButton
        databaseId={databaseId}
        hasChanges={canSave}
        save={{ isPending: isSaving, mutate: onSave }}
      />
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
