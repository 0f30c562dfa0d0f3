import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceServices } from '../DeviceServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { AndroidSelect } from './AndroidSelect';
import { pickDocuments } from './documentDialogs';
import { IosDatePicker } from './IosDatePicker';
import { IosSelect } from './IosSelect';
import { nativeArchives } from './nativeArchives';
import { nativeDeviceInfo } from './nativeDeviceInfo';
import { nativeFiles } from './nativeFiles';
import { createNativeNetwork } from './nativeNetwork';
import { nativeSharing } from './nativeSharing';
import { NativeSlider } from './NativeSlider';
import { NativeWebBrowser } from './NativeWebBrowser';
import { NativeWebView } from './NativeWebView';
import { pickPhotos, takePhoto } from './photoPickers';
import { deleteAllTemporaryFiles } from './temporaryFiles';

/** Call once, at launch: it also deletes the temporary files of earlier launches. */
export function createNativeServices(): DeviceServices {
  deleteAllTemporaryFiles();
  const isAndroid = Platform.OS === 'android';

  return {
    controls: {
      WebView: NativeWebView,
      WebBrowser: NativeWebBrowser,
      DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
      Select: isAndroid ? AndroidSelect : IosSelect,
      Slider: NativeSlider,
    },
    pickers: { pickDocuments, pickPhotos, takePhoto },
    files: nativeFiles,
    archives: nativeArchives,
    // Only the default store is excluded from iCloud backups, which must not contain the token.
    storage: AsyncStorage,
    network: createNativeNetwork(),
    sharing: nativeSharing,
    device: nativeDeviceInfo,
  };
}
