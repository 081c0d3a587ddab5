/** Accepts an https URL with a plain host. Credentials before the host could disguise it. */
export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[a-z\d][a-z\d.-]*(:\d+)?([/?#]\S*)?$/i.test(url);
}
