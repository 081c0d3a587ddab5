import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Appearance, Linking} from 'react-native';
import {FIRMWARE_FEED_URL} from 'config';
import type {AppServices} from 'services/appServices';
import {createFirmwareFeed} from 'services/firmwareFeed';
import {sendHttpRequest} from 'services/http';
import {subscribeToAppActivity} from './appActivity';
import {disableReachabilityProbe, subscribeToNetwork} from './network';

export function createNativeServices(): AppServices {
  disableReachabilityProbe();
  return {
    httpTransport: sendHttpRequest,
    storage: createAsyncStorage('kitbench'),
    firmwareFeed:
      FIRMWARE_FEED_URL &&
      createFirmwareFeed(FIRMWARE_FEED_URL, sendHttpRequest),
    subscribeToNetwork,
    subscribeToAppActivity,
    openSystemSettings: () => Linking.openSettings(),
    applySystemTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    // The getters defer the evaluation of each library until a screen uses it.
    get WebPageView() {
      return require('./webPageView').NativeWebPageView;
    },
    get TimePicker() {
      return require('./timePicker').NativeTimePicker;
    },
  };
}
