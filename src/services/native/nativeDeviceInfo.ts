import { getDeviceName, getModel } from 'react-native-device-info';
import type { DeviceInfo } from '../DeviceServices';

/** Unicode extensions carry preferences such as `-u-mu-celsius`, which are not part of a locale's name. */
const LOCALE_EXTENSION_PATTERN = /-u-.*$/;

/** A phone that knows only its offset reports a name such as `GMT+02:00`, which the server refuses. */
const UNNAMED_TIME_ZONE_PATTERN = /^(GMT|UTC)?[+-]|^Etc\/Unknown$/;

export const nativeDeviceInfo: DeviceInfo = {
  async getName() {
    const name = await getDeviceName();
    return name && name !== 'unknown' ? name : getModel();
  },
  getLocale() {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    return locale.replace(LOCALE_EXTENSION_PATTERN, '');
  },
  getTimeZone() {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return UNNAMED_TIME_ZONE_PATTERN.test(timeZone) ? 'UTC' : timeZone;
  },
};
