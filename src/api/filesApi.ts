import { TRANSFER_TIMEOUT_MS } from '../config';
import type { UploadPart } from '../services/DeviceServices';
import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas, TransferOptions } from './types';

export type FileEntry = Schemas['FileEntry'];
export type Directory = Schemas['Directory'];
export type FileSystemEntry = FileEntry | Directory;
export type FileText = Schemas['FileText'];
export type FileUsage = Schemas['FileUsage'];
export type ConflictPolicy = NonNullable<
  Schemas['FileUploadRequest']['onConflict']
>;

interface FileUpload {
  databaseId: string;
  path: string;
  part: UploadPart;
  onConflict: ConflictPolicy;
}

export function isFile(entry: FileSystemEntry): entry is FileEntry {
  return 'storageId' in entry;
}

export function getFilesResource(databaseId: string): Resource<FileEntry[]> {
  return {
    key: [databaseId, 'files'],
    fetch: api => api.get('/files', { query: { databaseId } }),
  };
}

export function getDirectoriesResource(
  databaseId: string,
): Resource<Directory[]> {
  return {
    key: [databaseId, 'files', 'directories'],
    fetch: api => api.get('/directories', { query: { databaseId } }),
  };
}

export function getFileTextResource(
  databaseId: string,
  id: string,
): Resource<FileText> {
  return {
    key: [databaseId, 'files', 'text', id],
    fetch: api => api.get('/files/{id}/text', { path: { id } }),
  };
}

export function uploadFile(
  api: ApiClient,
  { databaseId, path, part, onConflict }: FileUpload,
  options?: TransferOptions,
): Promise<FileEntry> {
  const formData = new FormData();
  formData.append('databaseId', databaseId);
  formData.append('path', path);
  formData.append('onConflict', onConflict);
  formData.append('file', part);
  return api.post('/files', { formData, ...options });
}

export function saveFileText(
  api: ApiClient,
  id: string,
  body: Schemas['FileTextUpdateRequest'],
): Promise<FileEntry> {
  return api.put('/files/{id}/text', {
    path: { id },
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function createDirectory(
  api: ApiClient,
  databaseId: string,
  path: string,
): Promise<Directory> {
  return api.post('/directories', { body: { databaseId, path } });
}

export async function moveEntry(
  api: ApiClient,
  entry: FileSystemEntry,
  newPath: string,
): Promise<void> {
  await api.put(getEntryRoute(entry), {
    path: { id: entry.id },
    body: { path: newPath },
  });
}

export function fetchEntryUsage(
  api: ApiClient,
  entry: FileSystemEntry,
): Promise<FileUsage> {
  return api.get(`${getEntryRoute(entry)}/usage`, { path: { id: entry.id } });
}

/** Without `force`, the server refuses to delete a file that a cell uses. */
export function deleteEntry(
  api: ApiClient,
  entry: FileSystemEntry,
  query: { force: boolean },
): Promise<void> {
  return api.delete(getEntryRoute(entry), { path: { id: entry.id }, query });
}

function getEntryRoute(
  entry: FileSystemEntry,
): '/files/{id}' | '/directories/{id}' {
  return isFile(entry) ? '/files/{id}' : '/directories/{id}';
}
