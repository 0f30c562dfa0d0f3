import ReactNativeBlobUtil from 'react-native-blob-util';
import { ApiError } from '../../api/ApiError';
import { DownloadError } from '../DeviceError';
import type {
  DownloadRequest,
  FileAccess,
  LocalFile,
  TextDocument,
} from '../DeviceServices';
import { saveFile } from './documentDialogs';
import { resizeImage } from './resizeImage';
import {
  convertUriToPath,
  createTemporaryFile,
  deleteTemporaryFile,
} from './temporaryFiles';

const { fs } = ReactNativeBlobUtil;

function createTextFile(document: TextDocument): Promise<LocalFile> {
  return createTemporaryFile(document.fileName, document.mimeType, path =>
    fs.writeFile(path, document.text, 'utf8'),
  );
}

function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const { fileName, mimeType, url, headers } = request;
  return createTemporaryFile(fileName, mimeType, async path => {
    const downloader = ReactNativeBlobUtil.config({ path });
    const response = await downloader
      .fetch('GET', url, headers)
      .catch((error: unknown) => {
        throw new ApiError(0, 'network_error', String(error));
      });
    const { status } = response.info();
    // The library resolves, and writes the body, whatever the status.
    if (status !== 200) {
      throw new DownloadError(status, await fs.readFile(path, 'utf8'));
    }
  });
}

async function saveAndDeleteFile(file: LocalFile): Promise<boolean> {
  try {
    return await saveFile(file);
  } finally {
    await deleteTemporaryFile(file);
  }
}

export const nativeFiles: FileAccess = {
  readText: file => fs.readFile(convertUriToPath(file.uri), 'utf8'),
  createTextFile,
  resizeImage,
  createUploadPart: ({ uri, name, mimeType }) => ({
    uri,
    name,
    type: mimeType,
  }),
  saveFile,
  saveText: document => createTextFile(document).then(saveAndDeleteFile),
  saveDownload: request => downloadFile(request).then(saveAndDeleteFile),
  deleteFile: deleteTemporaryFile,
};
