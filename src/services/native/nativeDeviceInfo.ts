import { getDeviceName, getModel } from 'react-native-device-info';
import type { DeviceInfo } from '../DeviceServices';

/** Unicode extensions carry preferences such as `-u-mu-celsius`, which are not part of a locale's name. */
const LOCALE_EXTENSION_PATTERN = /-u-.*$/;

export const nativeDeviceInfo: DeviceInfo = {
  async getName() {
    const name = await getDeviceName();
    return name && name !== 'unknown' ? name : getModel();
  },
  getLocale() {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    return locale.replace(LOCALE_EXTENSION_PATTERN, '');
  },
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
