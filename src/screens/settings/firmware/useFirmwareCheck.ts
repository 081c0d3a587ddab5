import {useEffect, useState} from 'react';
import {useServices} from 'contexts';
import {useAppDispatch} from 'hooks';
import {checkFirmware, type FirmwareCheckOutcome} from 'store/firmwareThunks';

export type CheckState = FirmwareCheckOutcome | 'checking';

/** Checks the feed once when the screen opens, and again on each call of `checkAgain`. */
export function useFirmwareCheck() {
  const dispatch = useAppDispatch();
  const {firmwareFeed} = useServices();
  const [checkState, setCheckState] = useState<CheckState>(
    firmwareFeed ? 'checking' : 'noFeed',
  );
  useEffect(() => {
    if (checkState === 'checking') {
      dispatch(checkFirmware()).then(setCheckState);
    }
  }, [checkState, dispatch]);
  return {checkState, checkAgain: () => setCheckState('checking')};
}
