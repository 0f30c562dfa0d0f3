import { useTranslation } from 'react-i18next';
import type { FileEntry } from '../../api/filesApi';
import { useFormatters } from '../../hooks/useFormatters';
import { getFileTypeName } from './fileTypes';

/** Returns the type and size of `file`, such as "JPEG · 240 KB". */
export function useFileDetails(file: FileEntry): string {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  return t('files.details', {
    type: getFileTypeName(file) || t('files.unknownType'),
    size: formatByteSize(file.sizeBytes),
  });
}
