import {parseKitAddress} from './address';
import {diagnoseConnectionFailure} from './connectionDiagnosis';

const wifi = {
  type: 'local',
  ipAddress: '192.168.1.20',
  subnetMask: '255.255.255.0',
};

test.each([
  ['noAnswer', 'timeout', '192.168.1.50', wifi],
  [
    'noAnswer',
    'timeout',
    '192.168.2.50',
    {...wifi, subnetMask: '255.255.252.0'},
  ],
  ['noAnswer', 'timeout', '10.0.0.5', {...wifi, ipAddress: '0.0.0.0'}],
  ['otherSubnet', 'timeout', '192.168.2.50', wifi],
  ['hostname', 'unreachable', 'kit.local', wifi],
  ['mobileData', 'timeout', '192.168.1.50', {...wifi, type: 'cellular'}],
  ['noNetwork', 'unreachable', '192.168.1.50', {...wifi, type: 'none'}],
  ['notAKit', 'invalidReply', '192.168.1.1', wifi],
  ['notAKit', 'errorStatus', '192.168.1.1', wifi],
  ['kitError', 'refused', '192.168.1.50', wifi],
])('diagnoses %s for %s at %s', (expectedCause, kind, input, network) => {
  const {address} = parseKitAddress(input);

  expect(diagnoseConnectionFailure({kind}, address, network)).toBe(
    expectedCause,
  );
});
