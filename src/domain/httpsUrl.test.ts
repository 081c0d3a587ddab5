import {isHttpsUrl, parseHttpsHost} from './httpsUrl';

test.each([
  ['https://firmware.example', 'firmware.example'],
  ['HTTPS://Firmware.Example:8443/a?b=c#d', 'firmware.example'],
  ['https://firmware.example/@other.example', 'firmware.example'],
])('parses the host of %s', (url, expectedHost) => {
  expect(parseHttpsHost(url)).toBe(expectedHost);
});

test.each([
  '',
  'firmware.example',
  'http://firmware.example',
  'file:///releases',
  'intent://firmware.example/https://',
  'https://',
  'https://firmware.example@other.example',
  'https://firmware.example\\@other.example',
  'https://firmware.example/a b',
  'https://firmware.example\nhttp://other.example',
])('rejects %j', url => {
  expect(isHttpsUrl(url)).toBe(false);
});
