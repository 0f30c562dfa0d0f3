import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { waitForDelay } from '../../utils/backoff';
import { DeviceError, type DeviceErrorCode } from '../DeviceError';
import type { LocalFile, PickOptions } from '../DeviceServices';
import { moveToTemporaryFile } from './temporaryFiles';

const DEVICE_ERROR_CODES: Record<ErrorCode, DeviceErrorCode> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'file_unreadable',
};

const UNLIMITED_SELECTION = 0;

/** At the library's default of 1, a typical photo exceeds the limit for one file. */
const CAMERA_JPEG_QUALITY = 0.8;

/** The library answers while its sheet is still closing, when iOS cannot present a dialog. */
const IOS_DISMISSAL_DURATION_MS = 500;

/** The library names camera photos, and every photo on iOS, with a UUID. */
const GENERATED_NAME_PATTERN = /^\w*([\da-f]{8})(-[\da-f]{4}){3}-[\da-f]{12}/i;

function createPhotoName(fileName: string, mimeType: string): string {
  const name = fileName.replace(
    GENERATED_NAME_PATTERN,
    (_match, prefix: string) => `photo-${prefix.toLowerCase()}`,
  );
  // On Android, a converted photo keeps the name of its original.
  return mimeType === 'image/jpeg' ? name.replace(/\.hei[cf]$/i, '.jpg') : name;
}

async function convertAsset(asset: Asset): Promise<LocalFile> {
  const { uri, fileName = 'photo.jpg', type = 'image/jpeg' } = asset;
  if (!uri) {
    throw new DeviceError('file_unreadable', `${fileName} has no URI.`);
  }
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return moveToTemporaryFile(
    uri,
    createPhotoName(fileName, mimeType),
    mimeType,
  );
}

function convertResponse(response: ImagePickerResponse): Promise<LocalFile[]> {
  const { errorCode, errorMessage, assets = [] } = response;
  if (errorCode) {
    throw new DeviceError(
      DEVICE_ERROR_CODES[errorCode],
      errorMessage ?? errorCode,
    );
  }
  return Promise.all(assets.map(convertAsset));
}

export async function pickPhotos({
  allowMultiple = false,
}: PickOptions = {}): Promise<LocalFile[]> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: allowMultiple ? UNLIMITED_SELECTION : 1,
    // Converts HEIC, which most browsers cannot display, to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (Platform.OS === 'ios') {
    await waitForDelay(IOS_DISMISSAL_DURATION_MS);
  }
  return convertResponse(response);
}

export async function takePhoto(): Promise<LocalFile | null> {
  const [photo] = await convertResponse(
    await launchCamera({ mediaType: 'photo', quality: CAMERA_JPEG_QUALITY }),
  );
  return photo ?? null;
}
