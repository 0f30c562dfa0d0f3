import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import type { Sharing } from '../DeviceServices';

export const nativeSharing: Sharing = {
  copyText: text => Clipboard.setString(text),
  async shareUrl(url) {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  openUrl: url => Linking.openURL(url),
};
