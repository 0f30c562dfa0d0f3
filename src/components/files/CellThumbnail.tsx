import { getFilesResource } from '../../api/filesApi';
import { useResource } from '../../hooks/useResource';
import { ROOT_PATH } from '../../utils/filePaths';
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
  const files = useResource(
    isPath && thumbnailUrl === undefined ? getFilesResource(databaseId) : null,
  );
  const listedUrl = files.data?.find(file => file.path === value)?.thumbnailUrl;

  return (
    <Thumbnail
      path={value}
      imageUrl={isPath ? (thumbnailUrl ?? listedUrl) : value}
      size={size}
    />
  );
}
