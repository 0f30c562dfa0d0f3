import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useToast } from './useToast';

/** Returns a function that copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showToast } = useToast();
  return text => {
    sharing.copyText(text);
    showToast(t('common.copied'));
  };
}
