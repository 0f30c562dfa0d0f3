import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, isConnectionError } from '../api/ApiError';
import { databasesResource } from '../api/databasesApi';
import {
  getDirectoriesResource,
  getFilesResource,
  uploadFile,
  type ConflictPolicy,
  type FileEntry,
} from '../api/filesApi';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useSessionServices } from '../context/SessionContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { LocalFile, Pickers } from '../services/DeviceServices';
import { joinPath } from '../utils/filePaths';
import { useDialogs } from './useDialogs';
import { useFormatters } from './useFormatters';
import { useToast } from './useToast';
import { useUploadTransfer, type ActiveUpload } from './useUploadTransfer';

const SMALLER_COPY_DIMENSION = 2048;
const PHOTO_MIME_TYPE = /^image\/(jpe?g|png|webp|hei[cf])$/;

export type UploadSource = 'photos' | 'camera' | 'documents';

interface UploadOptions {
  directoryPath: string;
  allowMultiple?: boolean;
  /** Asks whether to replace a file of the same name. Otherwise the new file gets a numbered name. */
  offersReplacement?: boolean;
}

interface FileUpload {
  activeUpload: ActiveUpload | null;
  /** The number of picked files that are not finished, including the active one. */
  pendingFileCount: number;
  /** Opens a picker and resolves to the stored files. It displays failures itself and never rejects. */
  uploadFrom: (source: UploadSource) => Promise<FileEntry[]>;
}

export function useFileUpload(
  databaseId: string,
  { directoryPath, allowMultiple, offersReplacement }: UploadOptions,
): FileUpload {
  const { t } = useTranslation();
  const { api, resources } = useSessionServices();
  const { files, pickers } = useDeviceServices();
  const { confirm, showActions } = useDialogs();
  const { showError } = useToast();
  const { formatByteSize } = useFormatters();
  const { activeUpload, getSizeError, transferFile } =
    useUploadTransfer(databaseId);
  const [pendingFileCount, setPendingFileCount] = useState(0);
  const filesResource = getFilesResource(databaseId);

  function showFileError(
    file: LocalFile,
    error: unknown,
    pickedFileCount: number,
  ): void {
    const message = getErrorMessage(error, t);
    showError(
      pickedFileCount > 1
        ? t('files.upload.failed', { name: file.name, message })
        : message,
    );
  }

  /** Resolves to null when the user cancels. */
  async function chooseConflictPolicy(
    path: string,
  ): Promise<ConflictPolicy | null> {
    const entries = offersReplacement
      ? await resources.readCachedData(filesResource)
      : [];
    if (!entries?.some(entry => entry.path === path.normalize())) {
      return 'rename';
    }
    return new Promise(resolve =>
      showActions({
        title: t('files.upload.conflictTitle', { path }),
        actions: [
          {
            label: t('files.upload.keepBoth'),
            description: t('files.upload.keepBothHint'),
            icon: 'file-multiple-outline',
            onPress: () => resolve('rename'),
          },
          {
            label: t('files.upload.replace'),
            description: t('files.upload.replaceHint'),
            icon: 'file-replace-outline',
            isDestructive: true,
            onPress: () => resolve('replace'),
          },
        ],
        onCancel: () => resolve(null),
      }),
    );
  }

  /** Resolves to the stored file, or to no file when the user skips it. */
  async function storeFile(file: LocalFile): Promise<FileEntry[]> {
    const path = joinPath(directoryPath, file.name);
    const onConflict = await chooseConflictPolicy(path);
    if (!onConflict) {
      return [];
    }
    const upload = {
      databaseId,
      path,
      onConflict,
      part: files.createUploadPart(file),
    };
    const entry = await transferFile(file, options =>
      uploadFile(api, upload, options),
    );
    resources.upsertItem(filesResource, entry);
    return [entry];
  }

  async function offerSmallerCopy(
    photo: LocalFile,
    sizeError: string,
  ): Promise<FileEntry[]> {
    const isAccepted = await confirm({
      title: sizeError,
      message: t('files.upload.smallerCopyMessage', {
        name: photo.name,
        size: formatByteSize(photo.sizeBytes),
      }),
      confirmLabel: t('files.upload.smallerCopy'),
    });
    if (!isAccepted) {
      return [];
    }
    const smallerCopy = await files.resizeImage(photo, SMALLER_COPY_DIMENSION);
    return storeFile(smallerCopy).finally(() => files.deleteFile(smallerCopy));
  }

  /** A refused file does not stop the others, but a cancellation or a lost connection does. */
  async function storeFiles(pickedFiles: LocalFile[]): Promise<FileEntry[]> {
    const entries: FileEntry[] = [];
    for (const [index, file] of pickedFiles.entries()) {
      setPendingFileCount(pickedFiles.length - index);
      const sizeError = getSizeError(file);
      try {
        if (!sizeError) {
          entries.push(...(await storeFile(file)));
        } else if (PHOTO_MIME_TYPE.test(file.mimeType)) {
          entries.push(...(await offerSmallerCopy(file, sizeError)));
        } else {
          showFileError(file, sizeError, pickedFiles.length);
        }
      } catch (error) {
        if (hasErrorCode(error, 'cancelled') || isConnectionError(error)) {
          break;
        }
        showFileError(file, error, pickedFiles.length);
      }
    }
    setPendingFileCount(0);
    return entries;
  }

  async function uploadFrom(source: UploadSource): Promise<FileEntry[]> {
    const pickedFiles = await pickFiles(pickers, source, allowMultiple).catch(
      error => {
        showError(error);
        return [];
      },
    );
    const entries = await storeFiles(pickedFiles);
    pickedFiles.forEach(file => files.deleteFile(file));
    if (entries.length > 0) {
      resources.invalidate(getDirectoriesResource(databaseId).key);
      resources.invalidate(databasesResource.key);
    }
    return entries;
  }

  return { activeUpload, pendingFileCount, uploadFrom };
}

async function pickFiles(
  pickers: Pickers,
  source: UploadSource,
  allowMultiple?: boolean,
): Promise<LocalFile[]> {
  switch (source) {
    case 'photos':
      return pickers.pickPhotos({ allowMultiple });
    case 'documents':
      return pickers.pickDocuments({ allowMultiple });
    case 'camera': {
      const photo = await pickers.takePhoto();
      return photo ? [photo] : [];
    }
  }
}
