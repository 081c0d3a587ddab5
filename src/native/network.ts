import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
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

export const subscribeToNetwork: Subscribe<NetworkState> = listener =>
  NetInfo.addEventListener(state => listener(toNetworkState(state)));
