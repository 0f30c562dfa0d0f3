import type {
  DeviceServices,
  LocalFile,
  PickOptions,
} from '../../src/services/DeviceServices';
import { createFakeWebView, type FakePage } from './createFakeWebView';
import {
  FakeDatePicker,
  FakeSelect,
  FakeSlider,
  FakeWebBrowser,
} from './fakeControls';
import { createFakeArchives, FakeFiles } from './FakeFiles';
import { FakeNetwork } from './FakeNetwork';
import { FakeStorage } from './FakeStorage';

function createCancelledPicker() {
  return jest.fn(async (_options?: PickOptions): Promise<LocalFile[]> => []);
}

export function createFakeServices() {
  const files = new FakeFiles();
  const webViewPages = new Map<string, FakePage>();
  const services = {
    controls: {
      WebView: createFakeWebView(webViewPages),
      WebBrowser: FakeWebBrowser,
      DatePicker: FakeDatePicker,
      Select: FakeSelect,
      Slider: FakeSlider,
    },
    pickers: {
      pickDocuments: createCancelledPicker(),
      pickPhotos: createCancelledPicker(),
      takePhoto: jest.fn(async (): Promise<LocalFile | null> => null),
    },
    files,
    archives: createFakeArchives(files),
    storage: new FakeStorage(),
    network: new FakeNetwork(),
    sharing: {
      copyText: jest.fn((_text: string) => {}),
      shareUrl: jest.fn(async (_url: string) => {}),
      openUrl: jest.fn(async (_url: string) => {}),
    },
    device: {
      getName: jest.fn(async () => 'Test phone'),
      getLocale: jest.fn(() => 'en-US'),
      getTimeZone: jest.fn(() => 'UTC'),
    },
  } satisfies DeviceServices;
  return { ...services, webViewPages };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
