import { getDeviceName } from 'react-native-device-info';
import { nativeDeviceInfo } from './nativeDeviceInfo';

jest.mock('react-native-device-info', () => ({
  getDeviceName: jest.fn(),
  getModel: () => 'Pixel 8',
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Counter phone', 'Counter phone'],
  ['unknown', 'Pixel 8'],
])('reports the device name "%s" as "%s"', async (name, expected) => {
  getDeviceName.mockResolvedValue(name);

  expect(await nativeDeviceInfo.getName()).toBe(expected);
});

it('removes Unicode extensions from the locale', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'de-DE-u-mu-celsius' });

  expect(nativeDeviceInfo.getLocale()).toBe('de-DE');
});

it.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  ['Etc/GMT-2', 'Etc/GMT-2'],
  ['GMT+02:00', 'UTC'],
  ['Etc/Unknown', 'UTC'],
])('reports the time zone %s as %s', (timeZone, expected) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone });

  expect(nativeDeviceInfo.getTimeZone()).toBe(expected);
});
