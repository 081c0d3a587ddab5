// The host must follow the scheme directly: credentials before it could disguise it.
const HTTPS_URL_PATTERN = /^https:\/\/([a-z\d][a-z\d.-]*)(:\d+)?([/?#]\S*)?$/i;

/** Returns the host of an https URL in lower case, or null for any other text. */
export function parseHttpsHost(url: string): string | null {
  return HTTPS_URL_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}

export function isHttpsUrl(url: string): boolean {
  return parseHttpsHost(url) !== null;
}
