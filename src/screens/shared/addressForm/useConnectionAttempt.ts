import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AccessibilityInfo, Keyboard, Platform} from 'react-native';
import type {KitAddress} from 'domain/address';
import {
  diagnoseConnectionFailure,
  type ConnectionFailureCause,
} from 'domain/connectionDiagnosis';
import {isUnanswered} from 'domain/requestResult';
import {useAppDispatch, useAppSelector, useAppStore} from 'hooks';
import {connectToKit} from 'store/connectionThunks';
import {selectAppActivity, selectNetwork} from 'store/environmentSlice';
import {strings} from 'strings';

export type ConnectionAttempt =
  | {status: 'connecting'; address: KitAddress}
  | {
      status: 'failed';
      address: KitAddress;
      cause: ConnectionFailureCause;
      /** On iOS, a denied local network permission looks the same as a kit that does not answer. */
      mayLackPermission: boolean;
    };

export function useConnectionAttempt(onConnected: () => void) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const activity = useAppSelector(selectAppActivity);
  const [attempt, setAttempt] = useState<ConnectionAttempt | null>(null);
  const latestAddress = useRef<KitAddress | null>(null);

  async function sendAttempt(address: KitAddress) {
    latestAddress.current = address;
    setAttempt({status: 'connecting', address});
    const result = await dispatch(connectToKit(address.text));
    if (latestAddress.current !== address) {
      return;
    }
    if (result.ok) {
      setAttempt(null);
      onConnected();
    } else if (result.failure.kind === 'cancelled') {
      setAttempt(null);
    } else {
      const network = selectNetwork(store.getState());
      const cause = diagnoseConnectionFailure(result.failure, address, network);
      const mayLackPermission =
        Platform.OS === 'ios' && isUnanswered(result.failure);
      setAttempt({status: 'failed', address, cause, mayLackPermission});
      AccessibilityInfo.announceForAccessibility(
        strings.connect.failures[cause],
      );
    }
  }

  // The first request fails while iOS shows its permission prompt, or until the user
  // grants access in Settings. Either way the app then becomes active again.
  const retryAttempt = useEffectEvent(() => {
    const mayBenefit =
      attempt?.status === 'failed'
        ? attempt.mayLackPermission
        : Platform.OS === 'ios';
    if (attempt && mayBenefit) {
      sendAttempt({...attempt.address});
    }
  });
  useEffect(() => {
    if (activity === 'active') {
      retryAttempt();
    }
  }, [activity]);

  return {
    attempt,
    startAttempt(address: KitAddress) {
      Keyboard.dismiss();
      sendAttempt(address);
    },
    clearFailure() {
      setAttempt(current => (current?.status === 'failed' ? null : current));
    },
  };
}
