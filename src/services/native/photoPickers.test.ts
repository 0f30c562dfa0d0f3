import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { writeCacheFile } from '../../../test/fakes/fakeBlobUtil';
import { pickPhotos, takePhoto } from './photoPickers';

jest.mock('react-native-blob-util', () =>
  require('../../../test/fakes/fakeBlobUtil'),
);
jest.mock('../../utils/backoff');
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it.each([
  ['tea.png', 'image/png', 'tea.png', 'image/png'],
  ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg', 'image/jpeg'],
  [
    '1B9D6BCD-BBFD-4B2D-9B5D-AB8DFBBD4BED.jpg',
    'image/jpg',
    'photo-1b9d6bcd.jpg',
    'image/jpeg',
  ],
  [
    'rn_image_picker_lib_temp_1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed.jpg',
    'image/jpeg',
    'photo-1b9d6bcd.jpg',
    'image/jpeg',
  ],
])(
  'converts the asset %s (%s) to %s (%s)',
  async (fileName, type, name, mimeType) => {
    const uri = await writeCacheFile('asset', 'pixels');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri, fileName, type }] });

    expect(await pickPhotos()).toMatchObject([
      { name, mimeType, sizeBytes: 6 },
    ]);
  },
);

it('returns no photo when the library is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickPhotos()).toEqual([]);
});

it('returns null when the camera is cancelled', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await takePhoto()).toBeNull();
});

it.each([
  ['camera_unavailable', 'camera_unavailable'],
  ['permission', 'permission_denied'],
])('reports the library error %s as %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(takePhoto()).rejects.toMatchObject({ code });
});
