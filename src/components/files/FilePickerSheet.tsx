import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui';
import { FilePicker, type FilePickerProps } from './FilePicker';

interface FilePickerSheetProps extends FilePickerProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Lets the user choose a stored file or upload one. The caller closes the sheet in `onSelect`. */
export function FilePickerSheet({
  isVisible,
  onClose,
  ...pickerProps
}: FilePickerSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={isVisible}
      title={t(
        pickerProps.imagesOnly
          ? 'files.picker.imageTitle'
          : 'files.picker.fileTitle',
      )}
      layout="fill"
      onClose={onClose}
    >
      <FilePicker {...pickerProps} />
    </Sheet>
  );
}
