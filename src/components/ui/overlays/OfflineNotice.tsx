import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Explains a dialog's disabled button, since a sheet can cover the screen's banner. */
export function OfflineNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.offlineDetail')}
    />
  );
}
