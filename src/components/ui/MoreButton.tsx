import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import type { ActionSheetOptions } from '../../store/overlayStore';
import { IconButton } from './IconButton';

interface MoreButtonProps extends ActionSheetOptions {
  /** The accessible name. Defaults to "More". */
  label?: string;
}

/** Opens an action sheet. */
export function MoreButton({ label, ...options }: MoreButtonProps) {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  return (
    <IconButton
      icon="dots-horizontal"
      label={label ?? t('common.more')}
      onPress={() => showActions(options)}
    />
  );
}
