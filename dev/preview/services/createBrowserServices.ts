import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../../../src/services/DeviceServices';
import { openWebSocket } from '../../../src/services/openWebSocket';
import {
  BrowserDatePicker,
  BrowserSelect,
  BrowserSlider,
} from './browserControls';
import { browserArchives, browserFiles } from './browserFiles';
import { browserPickers } from './browserPickers';
import { BrowserWebView } from './BrowserWebView';
import { FrameWebBrowser } from './FrameWebBrowser';

function subscribeToStatus(listener: (isConnected: boolean) => void) {
  const reportStatus = () => listener(navigator.onLine);
  window.addEventListener('online', reportStatus);
  window.addEventListener('offline', reportStatus);
  reportStatus();
  return () => {
    window.removeEventListener('online', reportStatus);
    window.removeEventListener('offline', reportStatus);
  };
}

export function createBrowserServices(): DeviceServices {
  return {
    controls: {
      WebView: BrowserWebView,
      WebBrowser: FrameWebBrowser,
      DatePicker: BrowserDatePicker,
      Select: BrowserSelect,
      Slider: BrowserSlider,
    },
    pickers: browserPickers,
    files: browserFiles,
    archives: browserArchives,
    // The package's browser implementation uses IndexedDB, which has room for table snapshots.
    storage: createAsyncStorage('rowpress'),
    network: { subscribeToStatus, openSocket: openWebSocket },
    sharing: {
      copyText: text => navigator.clipboard.writeText(text),
      // Most desktop browsers have no share sheet.
      shareUrl: url => navigator.clipboard.writeText(url),
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    device: {
      getName: async () => 'Browser preview',
      getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
