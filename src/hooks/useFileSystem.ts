import { useMemo } from 'react';
import { getDirectoriesResource, type FileSystemEntry } from '../api/filesApi';
import { useFiles } from './useFiles';
import { useResource, type ResourceState } from './useResource';

const pathCollator = new Intl.Collator(undefined, { numeric: true });

/** Returns all directories of a database followed by all its files, each sorted by path. */
export function useFileSystem(
  databaseId: string,
): ResourceState<FileSystemEntry[]> {
  const directories = useResource(getDirectoriesResource(databaseId));
  const files = useFiles(databaseId);
  const data = useMemo(
    () =>
      directories.data &&
      files.data && [
        ...sortByPath(directories.data),
        ...sortByPath(files.data),
      ],
    [directories.data, files.data],
  );

  return {
    data,
    error: files.error ?? directories.error,
    isRefreshing: files.isRefreshing || directories.isRefreshing,
    refresh: async () => {
      await Promise.all([directories.refresh(), files.refresh()]);
    },
  };
}

function sortByPath(entries: FileSystemEntry[]): FileSystemEntry[] {
  return [...entries].sort((left, right) =>
    pathCollator.compare(left.path, right.path),
  );
}
