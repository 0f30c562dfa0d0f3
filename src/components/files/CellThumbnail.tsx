import { getFilesResource } from '../../api/filesApi';
import { useResource } from '../../hooks/useResource';
import { getExtension, ROOT_PATH } from '../../utils/filePaths';
import { Thumbnail } from './Thumbnail';

interface CellThumbnailProps {
  databaseId: string;
  /** A file's path, or the URL in an `image` cell. */
  value: string;
  /** The row's own thumbnail, or null if it has none. When undefined, the file list is loaded to find it. */
  thumbnailUrl?: string | null;
  size: number;
}

export function CellThumbnail({
  databaseId,
  value,
  thumbnailUrl,
  size,
}: CellThumbnailProps) {
  const isPath = value.startsWith(ROOT_PATH);
  const needsFile =
    isPath && (thumbnailUrl === undefined || getExtension(value) === 'svg');
  const files = useResource(needsFile ? getFilesResource(databaseId) : null);

  return (
    <Thumbnail
      path={value}
      file={files.data?.find(file => file.path === value)}
      imageUrl={isPath ? thumbnailUrl : value}
      size={size}
    />
  );
}
