import type {NetworkState} from 'domain/connectionDiagnosis';
import type {AppServices} from 'services/appServices';
import {createFirmwareFeed} from 'services/firmwareFeed';
import {sendHttpRequest} from 'services/http';
import {PreviewTimePicker} from './timePicker';
import {PreviewWebPageView} from './webPageView';

/** `?network=cellular` and `?feed=none` in the page's URL select the states that a browser cannot enter. */
export function createPreviewServices(): AppServices {
  const query = new URLSearchParams(location.search);
  const network: NetworkState = {
    type: query.get('network') === 'cellular' ? 'cellular' : 'local',
    ipAddress: null,
    subnetMask: null,
  };
  const feedUrl = `${location.origin}/firmware-feed.json`;
  return {
    httpTransport: sendHttpRequest,
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    firmwareFeed:
      query.get('feed') === 'none'
        ? null
        : createFirmwareFeed(feedUrl, sendHttpRequest),
    subscribeToNetwork(listener) {
      listener(network);
      return () => {};
    },
    subscribeToAppActivity(listener) {
      const notifyListener = () =>
        listener(document.hidden ? 'background' : 'active');
      notifyListener();
      document.addEventListener('visibilitychange', notifyListener);
      return () =>
        document.removeEventListener('visibilitychange', notifyListener);
    },
    openSystemSettings: () => console.info('A phone opens its settings here.'),
    applySystemTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === 'system' ? 'light dark' : theme;
    },
    WebPageView: PreviewWebPageView,
    TimePicker: PreviewTimePicker,
  };
}
