import { DownloadError } from '../../../src/services/DeviceError';
import type {
  Archives,
  FileAccess,
  LocalFile,
} from '../../../src/services/DeviceServices';
import { createZip, listZipEntries, readZipTextEntries } from '../../zipBytes';

const JPEG_QUALITY = 0.8;

const fileByUri = new Map<string, File>();

export function registerFile(file: File): LocalFile {
  const uri = URL.createObjectURL(file);
  fileByUri.set(uri, file);
  return {
    uri,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

function createFile(name: string, type: string, content: BlobPart): LocalFile {
  return registerFile(new File([content], name, { type }));
}

function getFile({ uri }: LocalFile): File {
  const file = fileByUri.get(uri);
  if (!file) {
    throw new Error(`No file exists at ${uri}.`);
  }
  return file;
}

async function readBytes(file: LocalFile): Promise<Uint8Array> {
  return new Uint8Array(await getFile(file).arrayBuffer());
}

async function saveFile(file: LocalFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
  return true;
}

async function resizeImage(
  file: LocalFile,
  maxDimension: number,
): Promise<LocalFile> {
  const bitmap = await createImageBitmap(getFile(file));
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return createFile(file.name.replace(/(\.\w+)?$/, '.jpg'), blob.type, blob);
}

export const browserFiles: FileAccess = {
  readText: file => getFile(file).text(),
  createTextFile: async ({ fileName, mimeType, text }) =>
    createFile(fileName, mimeType, text),
  resizeImage,
  createUploadPart: getFile,
  saveFile,
  saveText: ({ fileName, mimeType, text }) =>
    saveFile(createFile(fileName, mimeType, text)),
  async saveDownload({ fileName, mimeType, url, headers }) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      throw new DownloadError(response.status, await response.text());
    }
    return saveFile(createFile(fileName, mimeType, await response.blob()));
  },
  async deleteFile({ uri }) {
    fileByUri.delete(uri);
    URL.revokeObjectURL(uri);
  },
};

export const browserArchives: Archives = {
  listEntries: async archive => listZipEntries(await readBytes(archive)),
  readTextEntries: async (archive, paths) =>
    readZipTextEntries(await readBytes(archive), paths),
  createArchive: async (fileName, textByFileName) =>
    createFile(fileName, 'application/zip', createZip(textByFileName)),
};
