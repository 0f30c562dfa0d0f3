import { useTranslation } from 'react-i18next';
import type { FileEntry } from '../../api/filesApi';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../hooks/useToast';
import { Button, ErrorState } from '../ui';

interface OversizedTextStateProps {
  file: FileEntry;
  error: unknown;
}

/** Replaces the editor for a text file above its size limit. */
export function OversizedTextState({ file, error }: OversizedTextStateProps) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showError } = useToast();
  return (
    <ErrorState error={error} title={t('files.editor.tooLargeTitle')}>
      <Button
        label={t('common.openInBrowser')}
        icon="open-in-new"
        variant="plain"
        onPress={() => sharing.openUrl(file.url).catch(showError)}
      />
    </ErrorState>
  );
}
