import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkState} from 'domain/connectionDiagnosis';
import type {Subscribe} from 'services/appServices';

/** NetInfo otherwise requests a Google address every minute on iOS. Call this before any other use of NetInfo. */
export function disableReachabilityProbe() {
  NetInfo.configure({reachabilityShouldRun: () => false});
}

function toNetworkState(state: NetInfoState): NetworkState {
  if (state.type === 'wifi' || state.type === 'ethernet') {
    const {ipAddress = null, subnet = null} = state.details;
    return {type: 'local', ipAddress, subnetMask: subnet};
  }
  const type =
    state.type === 'cellular' || state.type === 'none' ? state.type : 'unknown';
  return {type, ipAddress: null, subnetMask: null};
}

export const subscribeToNetwork: Subscribe<NetworkState> = listener => {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
    listener(toNetworkState(state)),
  );
  // iOS sends no event for a change of Wi-Fi network made while the app was in the background.
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
};
