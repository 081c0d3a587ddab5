import fc from 'fast-check';
import {parseKitAddress} from './address';

test.each([
  [' 192.168.1.50 ', '192.168.1.50'],
  ['http://192.168.1.50:80/', '192.168.1.50'],
  ['HTTP://192.168.1.50:8300/api/info?x=1', '192.168.1.50:8300'],
  ['Kit-3.LOCAL', 'kit-3.local'],
  ['kit.local.', 'kit.local'],
  ['kit:65535', 'kit:65535'],
  ['192,168,1,50', '192.168.1.50'],
  ['192. 168. 1. 50 : 81', '192.168.1.50:81'],
  ['１９２．１６８。１．５０', '192.168.1.50'],
  ['\u200e192.168.1.50\u00a0\n', '192.168.1.50'],
])('normalizes %j to %s', (input, expectedText) => {
  expect(parseKitAddress(input).address.text).toBe(expectedText);
});

test.each([
  ['', 'empty'],
  ['http://', 'empty'],
  ['192.168..132', 'emptyPart'],
  ['....', 'emptyPart'],
  ['192.168.1', 'ipPartCount'],
  ['192.168.1.50.8300', 'ipPartCount'],
  ['3232235826', 'ipPartCount'],
  ['192.168.1.256', 'ipPartRange'],
  ['192.168.01.5', 'ipLeadingZero'],
  ['192.168.l.50', 'ipPartNotNumeric'],
  ['192.168.1.5o', 'ipPartNotNumeric'],
  ['0xcb007107', 'ipPartNotNumeric'],
  ['kit:0', 'port'],
  ['kit:65536', 'port'],
  ['kit:', 'port'],
  ['a@b', 'hostname'],
  ['my kit', 'hostname'],
  ['-kit', 'hostname'],
  ['https://kit.local', 'https'],
  ['ftp://kit.local', 'scheme'],
  ['fe80::1', 'ipv6'],
  ['k'.repeat(100_000), 'tooLong'],
])('refuses input %# with the error for its cause', (input, expectedError) => {
  expect(parseKitAddress(input)).toEqual({ok: false, error: expectedError});
});

test.each([
  ['10.0.0.1', 'localIp'],
  ['172.16.0.1', 'localIp'],
  ['172.31.255.254', 'localIp'],
  ['192.168.1.50', 'localIp'],
  ['169.254.10.10', 'localIp'],
  ['127.0.0.1', 'localIp'],
  ['172.15.0.1', 'publicIp'],
  ['172.32.0.1', 'publicIp'],
  ['203.0.113.7', 'publicIp'],
  ['10.kit.local', 'hostname'],
])('classifies %s as %s', (input, expectedKind) => {
  expect(parseKitAddress(input).address.kind).toBe(expectedKind);
});

const addressLikeText = fc.string({
  unit: fc.constantFrom(...'0129ak-.,:/@ %\\#', 'http://', '192.168.', '1.5'),
});

test('an accepted address names the same host to a standard URL parser', () => {
  fc.assert(
    fc.property(
      fc.oneof(addressLikeText, fc.string({unit: 'binary'})),
      input => {
        const result = parseKitAddress(input);
        fc.pre(result.ok);
        expect(new URL(`http://${result.address.text}`).host).toBe(
          result.address.text,
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('any IPv4 address and port parse to themselves', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.integer({min: 81, max: 65535}), (ip, port) => {
      expect(parseKitAddress(`${ip}:${port}`).address.text).toBe(
        `${ip}:${port}`,
      );
    }),
    {seed: 1},
  );
});
