import * as v from 'valibot';

const MAX_INPUT_LENGTH = 300;
const MAX_HOSTNAME_LENGTH = 253;
const DEFAULT_PORT = 80;

export type AddressError =
  | 'empty'
  | 'tooLong'
  | 'https'
  | 'scheme'
  | 'ipv6'
  | 'port'
  | 'emptyPart'
  | 'ipPartCount'
  | 'ipPartNotNumeric'
  | 'ipPartRange'
  | 'ipLeadingZero'
  | 'hostname';

export type KitAddress = {
  /** The normalized form: the host, and the port unless it is 80. */
  text: string;
  host: string;
  kind: 'hostname' | 'localIp' | 'publicIp';
};

export type AddressResult =
  {ok: true; address: KitAddress} | {ok: false; error: AddressError};

function requireEveryPart(
  isValid: (part: string) => boolean,
  error: AddressError,
) {
  return v.check((parts: string[]) => parts.every(isValid), error);
}

const ipPartsSchema = v.pipe(
  v.array(v.string()),
  requireEveryPart(part => part !== '', 'emptyPart'),
  requireEveryPart(part => /^\d+$/.test(part), 'ipPartNotNumeric'),
  v.length(4, 'ipPartCount'),
  requireEveryPart(part => Number(part) <= 255, 'ipPartRange'),
  // Some resolvers read a leading zero as octal, so 010 could mean 8 or 10.
  requireEveryPart(part => !/^0\d/.test(part), 'ipLeadingZero'),
);

const hostnamePartsSchema = v.pipe(
  v.array(v.string()),
  requireEveryPart(part => part !== '', 'emptyPart'),
  requireEveryPart(
    part => /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/.test(part),
    'hostname',
  ),
);

const portSchema = v.pipe(
  v.string(),
  v.digits(),
  v.transform(Number),
  v.minValue(1),
  v.maxValue(65535),
);

/** Undoes what keyboards and pasting add: width variants, invisible characters, commas, and spaces around separators. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .toLowerCase()
    .replace(/[,。]/g, '.')
    .replace(/\s*([.:/])\s*/g, '$1')
    .trim();
}

/** Resolvers read a host that ends in a number as an IP address. Three leading numbers indicate a mistyped one. */
function isIntendedAsIp(host: string): boolean {
  return /(^|\.)(\d+|0x[\da-f]*)$/.test(host) || /^(\d+\.){3}[^.]*$/.test(host);
}

function isLocalIp(host: string): boolean {
  return /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\./.test(host);
}

function parseHostAndPort(hostText: string, portText?: string): AddressResult {
  const host = hostText.replace(/\.$/, '');
  if (host.length > MAX_HOSTNAME_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  const isIp = isIntendedAsIp(host);
  const parts = v.safeParse(
    isIp ? ipPartsSchema : hostnamePartsSchema,
    host.split('.'),
  );
  if (!parts.success) {
    return {ok: false, error: parts.issues[0].message as AddressError};
  }
  const port = v.safeParse(portSchema, portText ?? String(DEFAULT_PORT));
  if (!port.success) {
    return {ok: false, error: 'port'};
  }
  const text = port.output === DEFAULT_PORT ? host : `${host}:${port.output}`;
  const ipKind = isLocalIp(host) ? 'localIp' : 'publicIp';
  return {ok: true, address: {text, host, kind: isIp ? ipKind : 'hostname'}};
}

/** Parses an IPv4 address or hostname with an optional port. An `http://` prefix and a path are dropped. */
export function parseKitAddress(input: string): AddressResult {
  if (input.length > MAX_INPUT_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  const text = normalizeInput(input).replace(/^http:?\/\//, '');
  if (/^https:?\//.test(text)) {
    return {ok: false, error: 'https'};
  }
  if (/^[^/]*:\//.test(text) || /^http:/.test(text)) {
    return {ok: false, error: 'scheme'};
  }
  const authority = text.replace(/[/?#].*$/s, '');
  if (authority === '') {
    return {ok: false, error: 'empty'};
  }
  const [host = '', port, ...extraParts] = authority.split(':');
  if (extraParts.length > 0) {
    return {ok: false, error: host.includes('.') ? 'port' : 'ipv6'};
  }
  return parseHostAndPort(host, port);
}
