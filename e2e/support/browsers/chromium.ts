import { findBrowser } from './findBrowser';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Keeps a browser on loopback, where the given rules may add names. */
export function loopbackArgs(...hostRules: string[]): string[] {
  return [
    `--host-resolver-rules=${[...hostRules, 'MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1'].join(', ')}`,
    '--no-proxy-server',
  ];
}

export function findChromium(): string {
  return findBrowser('Chromium', 'CHROMIUM_PATH', NAMES);
}
