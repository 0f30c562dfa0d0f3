import { DirectoryBrowser } from '../../components/files/DirectoryBrowser';
import type { DatabaseTabProps } from '../../navigation/types';
import { ROOT_PATH } from '../../utils/filePaths';

export function FilesTab({ databaseId }: DatabaseTabProps) {
  return <DirectoryBrowser databaseId={databaseId} directoryPath={ROOT_PATH} />;
}
