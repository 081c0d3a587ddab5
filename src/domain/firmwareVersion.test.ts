import {compareFirmwareVersions} from './firmwareVersion';

test.each([
  ['1.1.0', '1.2.0', 'updateAvailable'],
  ['v1.2.0', '1.2.0', 'upToDate'],
  ['1.2', 'V1.2.0', 'upToDate'],
  [' 1.02.0 ', '1.2.0+build.7', 'upToDate'],
  ['2.9', '2.10', 'updateAvailable'],
  ['2.10', '2.9', 'ahead'],
  ['1.3.0-beta.1', '1.3.0', 'updateAvailable'],
  ['1.3.0-beta.1', '1.3.0-beta.2', 'updateAvailable'],
  ['1.3.0', '1.3.0-beta.1', 'ahead'],
  ['1.3-beta.1', '1.2.0', 'ahead'],
])('installed %j against latest %j is %s', (installed, latest, expected) => {
  expect(compareFirmwareVersions(installed, latest)).toBe(expected);
});

test.each([
  '',
  'latest',
  'ESP32 nightly',
  '1.2.0.1',
  '1.2.0rc1',
  '9'.repeat(40),
])('%j is unreadable on either side, even against itself', version => {
  expect(compareFirmwareVersions(version, '1.2.0')).toBe('unreadable');
  expect(compareFirmwareVersions('1.2.0', version)).toBe('unreadable');
  expect(compareFirmwareVersions(version, version)).toBe('unreadable');
});
