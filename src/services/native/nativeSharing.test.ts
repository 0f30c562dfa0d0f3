import { Platform, Share } from 'react-native';
import { nativeSharing } from './nativeSharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));

const url = 'https://rowpress.example/s/my-cafe';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', { url }],
  ['android', { message: url }],
])('shares a URL in the field that %s reads', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareUrl(url);

  expect(Share.share).toHaveBeenCalledWith(expected);
});
