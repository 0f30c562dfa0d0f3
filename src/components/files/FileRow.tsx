import type { ReactNode } from 'react';
import type { FileEntry } from '../../api/filesApi';
import { ListRow } from '../ui';
import { Thumbnail } from './Thumbnail';
import { useFileDetails } from './useFileDetails';

interface FileRowProps {
  file: FileEntry;
  title: string;
  accessory?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

export function FileRow({ file, ...rowProps }: FileRowProps) {
  return (
    <ListRow
      subtitle={useFileDetails(file)}
      leading={<Thumbnail path={file.path} file={file} />}
      hasChevron={false}
      isMonospace
      {...rowProps}
    />
  );
}
