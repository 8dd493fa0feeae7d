/** WebAuthn needs a domain, never an IP address, and HTTPS everywhere but on localhost. */
export function allowsPasskeys(origin: string): boolean {
  const [, scheme, host = ''] = /^(https?):\/\/([\w.-]+)(?::\d+)?$/.exec(origin) ?? [];
  if (!scheme || /^[\d.]+$/.test(host)) return false;
  return scheme === 'https' || /(^|\.)localhost$/.test(host);
}
