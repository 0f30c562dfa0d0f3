import { strFromU8, strToU8 } from 'fflate';
import {
  createZip,
  listZipEntries,
  readZipTextEntries,
} from '../../dev/zipBytes';
import type {
  Archives,
  DownloadRequest,
  FileAccess,
  LocalFile,
  TextDocument,
} from '../../src/services/DeviceServices';

/** In-memory files. The save methods are mocks that resolve to true. */
export class FakeFiles implements FileAccess {
  readonly contentByUri = new Map<string, Uint8Array>();
  private createdFileCount = 0;

  saveFile = jest.fn(async (_file: LocalFile) => true);
  saveText = jest.fn(async (_document: TextDocument) => true);
  saveDownload = jest.fn(async (_request: DownloadRequest) => true);
  resizeImage = jest.fn(async (file: LocalFile, _maxDimension: number) =>
    this.addFile(file.name.replace(/\.\w+$/, '.jpg'), 'resized', 'image/jpeg'),
  );

  addFile(
    name: string,
    content: string | Uint8Array,
    mimeType = 'application/octet-stream',
  ): LocalFile {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    const uri = `file:///cache/${++this.createdFileCount}/${name}`;
    this.contentByUri.set(uri, bytes);
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  readBytes(file: LocalFile): Uint8Array {
    const bytes = this.contentByUri.get(file.uri);
    if (!bytes) {
      throw new Error(`No file exists at ${file.uri}.`);
    }
    return bytes;
  }

  readText = async (file: LocalFile) => strFromU8(this.readBytes(file));

  createTextFile = async ({ fileName, text, mimeType }: TextDocument) =>
    this.addFile(fileName, text, mimeType);

  createUploadPart = (file: LocalFile) =>
    new File([this.readBytes(file)], file.name, { type: file.mimeType });

  deleteFile = async (file: LocalFile) => {
    this.contentByUri.delete(file.uri);
  };
}

/** Reads and writes real zip data in `files`. */
export function createFakeArchives(files: FakeFiles): Archives {
  return {
    listEntries: async archive => listZipEntries(files.readBytes(archive)),
    readTextEntries: async (archive, paths) =>
      readZipTextEntries(files.readBytes(archive), paths),
    createArchive: async (fileName, textByFileName) =>
      files.addFile(fileName, createZip(textByFileName), 'application/zip'),
  };
}
