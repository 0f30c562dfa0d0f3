import type { DeviceControls } from './DeviceControls';

/** A temporary file that the app owns. Release it with `FileAccess.deleteFile`. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface PickOptions {
  allowMultiple?: boolean;
}

/** Each method resolves to no file when the user cancels, and rejects with a DeviceError. */
export interface Pickers {
  pickDocuments(options?: PickOptions): Promise<LocalFile[]>;
  pickPhotos(options?: PickOptions): Promise<LocalFile[]>;
  takePhoto(): Promise<LocalFile | null>;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface DownloadRequest {
  fileName: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
}

/** A value for `FormData.append`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** The `save` methods open the system's save dialog, and resolve to false when the user cancels. */
export interface FileAccess {
  /** Decodes `file` as UTF-8. */
  readText(file: LocalFile): Promise<string>;
  createTextFile(document: TextDocument): Promise<LocalFile>;
  /** Returns an upright JPEG copy whose width and height are at most `maxDimension` pixels. */
  resizeImage(file: LocalFile, maxDimension: number): Promise<LocalFile>;
  createUploadPart(file: LocalFile): UploadPart;
  saveFile(file: LocalFile): Promise<boolean>;
  saveText(document: TextDocument): Promise<boolean>;
  /** Sends a GET request and saves the body. Rejects with a DownloadError unless the status is 200. */
  saveDownload(request: DownloadRequest): Promise<boolean>;
  /** Never rejects. */
  deleteFile(file: LocalFile): Promise<void>;
}

export interface ArchiveEntry {
  path: string;
  /** The unpacked size that the archive declares. */
  sizeBytes: number;
}

export interface Archives {
  /** Lists the files of a zip archive without unpacking it. */
  listEntries(archive: LocalFile): Promise<ArchiveEntry[]>;
  /** Unpacks only `paths`, and returns their UTF-8 text in the same order. */
  readTextEntries(archive: LocalFile, paths: string[]): Promise<string[]>;
  createArchive(
    fileName: string,
    textByFileName: Record<string, string>,
  ): Promise<LocalFile>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection fails. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(data: string): void;
  /** Closes the connection. No listener is called afterwards. */
  close(): void;
}

export interface Network {
  /** Calls `listener` with the current status and on each change. Returns the unsubscribe function. */
  subscribeToStatus(listener: (isConnected: boolean) => void): () => void;
  openSocket(url: string, listeners: SocketListeners): SocketConnection;
}

export interface Sharing {
  copyText(text: string): void;
  shareUrl(url: string): Promise<void>;
  /** Opens `url` in the system's browser. */
  openUrl(url: string): Promise<void>;
}

export interface DeviceInfo {
  getName(): Promise<string>;
  /** A BCP 47 tag, such as `de-DE`. */
  getLocale(): string;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
}

/** Everything that the app needs from the device. The entry point passes an implementation to App. */
export interface DeviceServices {
  controls: DeviceControls;
  pickers: Pickers;
  files: FileAccess;
  archives: Archives;
  storage: KeyValueStorage;
  network: Network;
  sharing: Sharing;
  device: DeviceInfo;
}
