import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { FileSystemEntry } from '../../api/filesApi';
import { useTheme } from '../../context/ThemeContext';
import { useCopyText } from '../../hooks/useCopyText';
import { usePermissions } from '../../hooks/usePermissions';
import type { SheetAction } from '../../store/overlayStore';
import { sizes } from '../../theme/Theme';
import { abbreviateName } from '../../utils/abbreviateName';
import { getBaseName } from '../../utils/filePaths';
import { MoreButton } from '../ui';
import { useEntryDeletion } from './useEntryDeletion';
import { useEntryMove } from './useEntryMove';

interface EntryMenuProps {
  entry: FileSystemEntry;
  leadingActions?: (SheetAction | false)[];
  onDeleted?: () => void;
}

/** The "More" button of a file or directory. */
export function EntryMenu({
  entry,
  leadingActions = [],
  onDeleted,
}: EntryMenuProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const { canEdit, canWrite } = usePermissions(entry.databaseId);
  const move = useEntryMove(entry);
  const deletion = useEntryDeletion(entry, onDeleted);

  if (move.isPending || deletion.isPending) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.textMuted}
        style={styles.indicator}
      />
    );
  }

  const disabled = !canWrite;
  return (
    <MoreButton
      label={t('common.moreFor', { name: getBaseName(entry.path) })}
      title={abbreviateName(entry.path)}
      actions={[
        ...leadingActions,
        {
          label: t('files.copyPath'),
          icon: 'content-copy',
          onPress: () => copyText(entry.path),
        },
        canEdit && {
          label: t('common.rename'),
          icon: 'pencil-outline',
          disabled,
          onPress: move.promptForName,
        },
        canEdit && {
          label: t('files.move'),
          icon: 'folder-move-outline',
          disabled,
          onPress: move.promptForDestination,
        },
        canEdit && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          disabled,
          onPress: deletion.mutate,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
