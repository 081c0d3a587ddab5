import type {ComponentType} from 'react';
import type {NetworkState} from 'domain/connectionDiagnosis';
import type {ThemePreference} from 'domain/preferences';
import type {FirmwareFeed} from './firmwareFeed';
import type {HttpTransport} from './http';
import type {KeyValueStorage} from './preferenceStorage';

/** "inactive" is iOS showing a system prompt or the app switcher over the app. */
export type AppActivity = 'active' | 'inactive' | 'background';

/** Calls `listener` with the current value and with each change. Returns the unsubscribe function. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export type WebPage = {url: string; title: string};

/** Shows one https page. */
export type WebPageViewProps = {
  url: string;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
  /** Called when the page reports its title and when the user follows a link. */
  onPageChange(page: WebPage): void;
  onError(): void;
};

/** A field that shows a time of day and lets the user change it. */
export type TimePickerProps = {
  /** HH:MM on a 24-hour clock. */
  value: string;
  label: string;
  onChange(value: string): void;
  testID?: string;
};

/** Everything that the app needs from its platform. An entry point hands it to `App`. */
export type AppServices = {
  httpTransport: HttpTransport;
  storage: KeyValueStorage;
  /** Null when the build has no feed. */
  firmwareFeed: FirmwareFeed | null;
  subscribeToNetwork: Subscribe<NetworkState>;
  subscribeToAppActivity: Subscribe<AppActivity>;
  openSystemSettings(): void;
  /** Makes system-drawn parts, such as pickers and the navigation bar, follow the app's theme. */
  applySystemTheme(theme: ThemePreference): void;
  WebPageView: ComponentType<WebPageViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
