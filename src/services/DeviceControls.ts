import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** A complete document. It has an opaque origin and cannot navigate away. */
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?(data: string): void;
  /** Called when the system ends the page's process. Remount with a new `key` to recover. */
  onProcessTerminated?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface WebBrowserHandle {
  goBack(): void;
  reload(): void;
}

export interface BrowserLocation {
  url: string;
  canGoBack: boolean;
}

/** A web view that follows links, and has no bridge to the app. */
export interface WebBrowserProps {
  ref?: Ref<WebBrowserHandle>;
  initialUrl: string;
  onNavigate(location: BrowserLocation): void;
  /** `progress` is the loaded fraction of the current page, from 0 to 1. */
  onProgress(progress: number): void;
  /** Receives a mail or telephone link, or a link that opens a new window. */
  onExternalLinkPress(url: string): void;
  /** Called when a page gets no response or its process ends. Remount to recover. */
  onError(): void;
  accessibilityLabel: string;
}

/** The theme values that a system control is drawn with. */
export interface ControlAppearance {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  textColor: string;
}

/**
 * Mount the picker to open it. Android shows dialogs and then calls `onClose`.
 * iOS shows an inline calendar, which stays until the caller unmounts it.
 */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  /** In `date` mode only the local year, month and day are meaningful. */
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
  accessibilityLabel: string;
  appearance: ControlAppearance;
}

export interface SelectOption {
  label: string;
  value: string;
}

export interface SelectProps {
  options: SelectOption[];
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  appearance: ControlAppearance;
  disabled?: boolean;
}

export interface SliderProps {
  min: number;
  max: number;
  step: number;
  value: number;
  /** `value` can carry floating-point error; round it to `step` before storing it. */
  onChange(value: number): void;
  accessibilityLabel: string;
  appearance: ControlAppearance;
  disabled?: boolean;
}

export interface DeviceControls {
  WebView: ComponentType<WebViewProps>;
  WebBrowser: ComponentType<WebBrowserProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Select: ComponentType<SelectProps>;
  Slider: ComponentType<SliderProps>;
}
