import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../api/ApiError';
import type { TransferOptions } from '../api/types';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { LocalFile } from '../services/DeviceServices';
import { useDatabase } from './useDatabase';
import { useDialogs } from './useDialogs';
import { useFormatters } from './useFormatters';

export interface ActiveUpload {
  file: LocalFile;
  /** A fraction from 0 to 1. */
  progress: number;
  cancel: () => void;
}

type SendRequest<Result> = (options: TransferOptions) => Promise<Result>;

interface UploadTransfer {
  activeUpload: ActiveUpload | null;
  /** Returns the refusal for a file above the plan's size limit. */
  getSizeError: (file: LocalFile) => string | undefined;
  /** Tracks `sendRequest` in `activeUpload`, and offers to repeat it when the connection fails. */
  transferFile: <Result>(
    file: LocalFile,
    sendRequest: SendRequest<Result>,
  ) => Promise<Result>;
}

export function useUploadTransfer(databaseId: string): UploadTransfer {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { formatByteSize } = useFormatters();
  const maxFileBytes =
    useDatabase(databaseId).data?.limits.fileBytes ?? Infinity;
  const [activeUpload, setActiveUpload] = useState<ActiveUpload | null>(null);

  function getSizeError(file: LocalFile): string | undefined {
    return file.sizeBytes > maxFileBytes
      ? t('files.upload.tooLarge', { limit: formatByteSize(maxFileBytes) })
      : undefined;
  }

  function trackRequest<Result>(
    file: LocalFile,
    sendRequest: SendRequest<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    setActiveUpload({ file, progress: 0, cancel: () => controller.abort() });
    return sendRequest({
      signal: controller.signal,
      onUploadProgress: progress =>
        setActiveUpload(upload => upload && { ...upload, progress }),
    }).finally(() => setActiveUpload(null));
  }

  async function transferFile<Result>(
    file: LocalFile,
    sendRequest: SendRequest<Result>,
  ): Promise<Result> {
    try {
      return await trackRequest(file, sendRequest);
    } catch (error) {
      const shouldRetry =
        isConnectionError(error) &&
        (await confirm({
          title: t('files.upload.interrupted', { name: file.name }),
          message: getErrorMessage(error, t),
          confirmLabel: t('common.retry'),
          isAllowedOffline: true,
        }));
      if (!shouldRetry) {
        throw error;
      }
      return transferFile(file, sendRequest);
    }
  }

  return { activeUpload, getSizeError, transferFile };
}
