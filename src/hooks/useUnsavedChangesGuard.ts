import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

interface UnsavedChangesGuard {
  /** Lets the next navigation through. Call it before leaving the screen after a save or a deletion. */
  allowRemoval: () => void;
}

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { t } = useTranslation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
      isAllowedOffline: true,
    });
    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);

  return { allowRemoval };
}
