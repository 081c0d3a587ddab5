import {version} from '../package.json';

export const APP_VERSION = version;

/** The official firmware release feed. While it is null, the app makes no update check. */
export const FIRMWARE_FEED_URL: `https://${string}` | null = null;

export const REQUEST_TIMEOUT_MS = 3000;
export const MAX_REPLY_LENGTH = 256 * 1024;

/** Poll interval while a screen with live values is visible. */
export const LIVE_POLL_INTERVAL_MS = 1000;
/** Poll interval on other screens and while the connection is lost. */
export const IDLE_POLL_INTERVAL_MS = 5000;
/** A silent kit needs 9 s or more to time out three times, so an overdue poll also shows "Reconnecting…". */
export const POLL_OVERDUE_MS = 2500;
export const MAX_POLL_FAILURE_COUNT = 3;

export const SLIDER_DEBOUNCE_MS = 150;
