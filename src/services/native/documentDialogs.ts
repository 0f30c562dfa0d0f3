import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { DeviceError, type DeviceErrorCode } from '../DeviceError';
import type { LocalFile, PickOptions } from '../DeviceServices';
import {
  convertUriToPath,
  deletePath,
  getParentDirectory,
  moveToTemporaryFile,
} from './temporaryFiles';

/** The app only uploads or refuses a larger document, and neither needs a copy. */
const MAX_COPIED_SIZE_BYTES = 16 * 1024 * 1024;

/** A second tap while a dialog is open is reported as IN_PROGRESS. */
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

/** Resolves to the dialog's documents, or to none if it was cancelled. */
async function waitForDialog<Document>(
  dialog: Promise<Document[]>,
  failureCode: DeviceErrorCode,
): Promise<Document[]> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return [];
    }
    throw new DeviceError(failureCode, String(error));
  }
}

async function copyDocument(
  document: DocumentPickerResponse,
): Promise<LocalFile> {
  const { uri } = document;
  const name = document.name ?? 'file';
  const mimeType = document.type ?? 'application/octet-stream';
  const sizeBytes = document.size ?? 0;
  if (uri.startsWith('content://') && sizeBytes > MAX_COPIED_SIZE_BYTES) {
    return { uri, name, mimeType, sizeBytes };
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new DeviceError('file_unreadable', copy.copyError);
  }
  try {
    return await moveToTemporaryFile(copy.localUri, name, mimeType);
  } finally {
    // keepLocalCopy creates a directory for each call.
    await deletePath(getParentDirectory(convertUriToPath(copy.localUri)));
  }
}

export async function pickDocuments({
  allowMultiple = false,
}: PickOptions = {}): Promise<LocalFile[]> {
  const documents = await waitForDialog(
    pick({ mode: 'import', allowMultiSelection: allowMultiple }),
    'file_unreadable',
  );
  return Promise.all(documents.map(copyDocument));
}

export async function saveFile(file: LocalFile): Promise<boolean> {
  const [savedDocument] = await waitForDialog(
    saveDocuments({
      sourceUris: [file.uri],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    }),
    'save_failed',
  );
  if (savedDocument?.error) {
    throw new DeviceError('save_failed', savedDocument.error);
  }
  return savedDocument !== undefined;
}
