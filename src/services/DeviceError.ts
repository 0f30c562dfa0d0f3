export type DeviceErrorCode =
  | 'camera_unavailable'
  | 'permission_denied'
  | 'file_unreadable'
  | 'save_failed';

/** A failure of a picker or of the save dialog. */
export class DeviceError extends Error {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}

/** A download that the server answered with a status other than 200. */
export class DownloadError extends Error {
  readonly status: number;
  readonly responseText: string;

  constructor(status: number, responseText: string) {
    super(`Download failed with status ${status}.`);
    this.name = 'DownloadError';
    this.status = status;
    this.responseText = responseText;
  }
}
