import {isUnanswered} from 'domain/requestResult';
import {firmwareChecked} from './preferencesSlice';
import type {AppThunk} from './rootReducer';

export type FirmwareCheckOutcome =
  'checked' | 'offline' | 'unusable' | 'noFeed';

/** Requests the latest release once. Only a usable reply replaces the cached check. */
export function checkFirmware(): AppThunk<Promise<FirmwareCheckOutcome>> {
  return async (dispatch, _getState, {services}) => {
    if (!services.firmwareFeed) {
      return 'noFeed';
    }
    const result = await services.firmwareFeed.fetchLatestRelease();
    if (!result.ok) {
      return isUnanswered(result.failure) ? 'offline' : 'unusable';
    }
    const {version, notes, url} = result.value;
    const checkedAt = new Date().toISOString();
    dispatch(firmwareChecked({checkedAt, latestVersion: version, notes, url}));
    return 'checked';
  };
}
