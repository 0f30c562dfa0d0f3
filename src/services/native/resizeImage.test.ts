import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { writeCacheFile } from '../../../test/fakes/fakeBlobUtil';
import { resizeImage } from './resizeImage';

jest.mock('react-native-blob-util', () =>
  require('../../../test/fakes/fakeBlobUtil'),
);
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(),
}));

async function resizePhoto(size) {
  jest.spyOn(Image, 'getSize').mockResolvedValue(size);
  ImageEditor.cropImage.mockResolvedValue({
    uri: await writeCacheFile('resized.jpg', 'pixels'),
  });
  return resizeImage({ uri: 'file:///tea.heic', name: 'tea.heic' }, 2048);
}

it('names the copy as a JPEG', async () => {
  const copy = await resizePhoto({ width: 4032, height: 3024 });

  expect(copy).toMatchObject({ name: 'tea.jpg', mimeType: 'image/jpeg' });
});

it.each([
  [
    { width: 3024, height: 4033 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 1600, height: 1200 },
    { width: 1600, height: 1200 },
  ],
])('fits %j into 2048 pixels as %j', async (size, expected) => {
  await resizePhoto(size);

  expect(ImageEditor.cropImage.mock.lastCall[1].displaySize).toEqual(expected);
});
