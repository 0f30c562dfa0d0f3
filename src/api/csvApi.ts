import { z } from 'zod';
import type { ResultSet } from '../../engine/protocol/statements';
import { TRANSFER_TIMEOUT_MS } from '../config';
import type { UploadPart } from '../services/DeviceServices';
import type { ApiClient } from './apiClient';
import { ApiError } from './ApiError';
import type { Resource } from './Resource';
import { retryLostResponse } from './retryLostResponse';
import type { Schemas, TransferOptions } from './types';

export type CsvImport = Schemas['CsvImport'];
export type CsvOptions = Schemas['CsvOptionsRequest'];
export type CsvColumnOverride = Schemas['CsvColumnOverrideRequest'];
export type CsvPreview = Schemas['CsvPreview'];
export type CsvColumn = Schemas['CsvColumn'];
export type CsvAmbiguity = Schemas['CsvAmbiguity'];
export type CsvLineProblem = Schemas['CsvLineProblem'];
export type CsvImportResult = Schemas['CsvImportResult'];

interface CsvUpload {
  databaseId: string;
  fileName: string;
  part: UploadPart;
}

const lineErrorsSchema = z
  .array(z.object({ line: z.number(), message: z.string() }))
  .catch([]);

export function uploadCsv(
  api: ApiClient,
  { databaseId, fileName, part }: CsvUpload,
  options: TransferOptions,
): Promise<CsvImport> {
  const formData = new FormData();
  formData.append('databaseId', databaseId);
  // React Native percent-encodes the part's own file name.
  formData.append('fileName', fileName);
  formData.append('file', part);
  return api.post('/csv-imports', { formData, ...options });
}

export function getCsvPreviewResource(
  databaseId: string,
  id: string,
  options: CsvOptions,
): Resource<CsvPreview> {
  return {
    key: [databaseId, 'csvPreviews', id, JSON.stringify(options)],
    fetch: api =>
      api.post('/csv-imports/{id}/preview', {
        path: { id },
        body: options,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    isTransient: true,
  };
}

/** The server imports an upload at most once, so the request is safe to repeat. */
export function commitCsvImport(
  api: ApiClient,
  id: string,
  body: Schemas['CsvCommitRequest'],
): Promise<CsvImportResult> {
  return retryLostResponse(() =>
    api.post('/csv-imports/{id}/commit', {
      path: { id },
      body,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    }),
  );
}

/** Returns the failing lines of a refused import, or none for any other error. */
export function getLineErrors(error: unknown): CsvLineProblem[] {
  return error instanceof ApiError
    ? lineErrorsSchema.parse(error.details.lineErrors)
    : [];
}

export async function convertResultToCsv(
  api: ApiClient,
  databaseId: string,
  { columns, rows }: ResultSet,
): Promise<string> {
  const { text } = await api.post('/csv-exports', {
    body: { databaseId, columns, rows },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return text;
}
