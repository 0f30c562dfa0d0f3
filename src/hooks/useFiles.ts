import { getFilesResource, type FileEntry } from '../api/filesApi';
import { useResource, type ResourceState } from './useResource';

export function useFiles(databaseId: string): ResourceState<FileEntry[]> {
  return useResource(getFilesResource(databaseId));
}
