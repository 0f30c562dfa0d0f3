import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import type { LocalFile } from '../DeviceServices';
import { moveToTemporaryFile } from './temporaryFiles';

const JPEG_QUALITY = 0.8;

/** Android decodes a large image at down to 1/8 of its size, and refuses a crop that rounds past the decoded edge. */
const MAX_SAMPLE_SIZE = 8;

function alignToSampleSize(length: number): number {
  return length - (length % MAX_SAMPLE_SIZE);
}

export async function resizeImage(
  file: LocalFile,
  maxDimension: number,
): Promise<LocalFile> {
  const imageSize = await Image.getSize(file.uri);
  const width = alignToSampleSize(imageSize.width);
  const height = alignToSampleSize(imageSize.height);
  const scale = Math.min(maxDimension / Math.max(width, height), 1);
  const { uri } = await ImageEditor.cropImage(file.uri, {
    offset: { x: 0, y: 0 },
    size: { width, height },
    displaySize: {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    },
    format: 'jpeg',
    quality: JPEG_QUALITY,
  });
  const fileName = file.name.replace(/(\.\w+)?$/, '.jpg');
  return moveToTemporaryFile(uri, fileName, 'image/jpeg');
}
