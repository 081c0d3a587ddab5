import type {KitAddress} from './address';
import {isUnanswered, type RequestFailure} from './requestResult';

export type NetworkState = {
  /** "local" is Wi-Fi or Ethernet. */
  type: 'local' | 'cellular' | 'none' | 'unknown';
  ipAddress: string | null;
  subnetMask: string | null;
};

export type ConnectionFailureCause =
  | 'notAKit'
  | 'kitError'
  | 'noNetwork'
  | 'mobileData'
  | 'otherSubnet'
  | 'hostname'
  | 'noAnswer';

function parseIpv4(text: string | null): number | null {
  return text !== null && /^\d+(\.\d+){3}$/.test(text)
    ? text.split('.').reduce((total, part) => total * 256 + Number(part), 0)
    : null;
}

function isOnOtherSubnet(host: string, network: NetworkState): boolean {
  const kitIp = parseIpv4(host);
  const phoneIp = parseIpv4(network.ipAddress);
  const mask = parseIpv4(network.subnetMask);
  // NetInfo reports 0.0.0.0 for an address or mask that it does not know.
  if (!kitIp || !phoneIp || !mask || host.startsWith('127.')) {
    return false;
  }
  const subnetSize = 2 ** 32 - mask;
  return Math.floor(kitIp / subnetSize) !== Math.floor(phoneIp / subnetSize);
}

/** Returns the most likely reason why `GET /api/info` failed. */
export function diagnoseConnectionFailure(
  failure: RequestFailure,
  address: KitAddress,
  network: NetworkState,
): ConnectionFailureCause {
  if (!isUnanswered(failure)) {
    return failure.kind === 'refused' ? 'kitError' : 'notAKit';
  }
  if (network.type === 'none') {
    return 'noNetwork';
  }
  if (network.type === 'cellular') {
    return 'mobileData';
  }
  if (address.kind === 'hostname') {
    return 'hostname';
  }
  return isOnOtherSubnet(address.host, network) ? 'otherSubnet' : 'noAnswer';
}
