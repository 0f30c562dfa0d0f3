import { useState } from 'react';
import type { ApiClient } from '../api/apiClient';
import { isConnectionError } from '../api/ApiError';
import { uploadCsv, type CsvImport } from '../api/csvApi';
import { useDeviceServices } from '../context/DeviceServicesContext';
import type { LocalFile } from '../services/DeviceServices';
import { useMutation } from './useMutation';
import { useToast } from './useToast';
import { useUploadTransfer, type ActiveUpload } from './useUploadTransfer';

export interface UploadedCsv extends CsvImport {
  fileName: string;
}

interface CsvUpload {
  uploadedCsv: UploadedCsv | undefined;
  activeUpload: ActiveUpload | null;
  chooseFile: () => void;
}

export function useCsvUpload(databaseId: string): CsvUpload {
  const { files, pickers } = useDeviceServices();
  const { showError } = useToast();
  const { activeUpload, getSizeError, transferFile } =
    useUploadTransfer(databaseId);
  const [uploadedCsv, setUploadedCsv] = useState<UploadedCsv>();

  async function sendFile(api: ApiClient, file: LocalFile): Promise<void> {
    const sizeError = getSizeError(file);
    if (sizeError) {
      showError(sizeError);
      return;
    }
    const upload = {
      databaseId,
      fileName: file.name,
      part: files.createUploadPart(file),
    };
    const csvImport = await transferFile(file, options =>
      uploadCsv(api, upload, options),
    );
    setUploadedCsv({ ...csvImport, fileName: file.name });
  }

  async function pickAndSendFile(api: ApiClient): Promise<void> {
    const file = (await pickers.pickDocuments()).at(0);
    if (file) {
      await sendFile(api, file).finally(() => files.deleteFile(file));
    }
  }

  // transferFile has already displayed a connection error.
  const { mutate } = useMutation(pickAndSendFile, {
    onError: isConnectionError,
  });

  return { uploadedCsv, activeUpload, chooseFile: mutate };
}
