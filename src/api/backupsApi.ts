import { TRANSFER_TIMEOUT_MS } from '../config';
import type { UploadPart } from '../services/DeviceServices';
import type { ApiClient } from './apiClient';
import type { Database } from './databasesApi';
import type { Schemas, TransferOptions } from './types';

export const MAX_BACKUP_BYTES = 128 * 1024 * 1024;
/** The largest backup takes about 45 minutes to upload at 400 kbit/s. */
const RESTORE_TIMEOUT_MS = 60 * 60_000;

export type StarterTemplate =
  Schemas['DatabaseFromTemplateRequest']['template'];

export function createDatabaseFromTemplate(
  api: ApiClient,
  body: Schemas['DatabaseFromTemplateRequest'],
): Promise<Database> {
  return api.post('/databases/from-template', {
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

/** An empty `name` keeps the name stored in the backup. */
export function createDatabaseFromBackup(
  api: ApiClient,
  { part, name }: { part: UploadPart; name: string },
  options: TransferOptions,
): Promise<Database> {
  const formData = new FormData();
  if (name) {
    formData.append('name', name);
  }
  formData.append('file', part);
  return api.post('/databases/from-backup', {
    formData,
    timeoutMs: RESTORE_TIMEOUT_MS,
    ...options,
  });
}
