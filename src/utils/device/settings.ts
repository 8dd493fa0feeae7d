function withoutTrailingSlash(url: string): string {
  return url.trim().replace(/\/+$/, '');
}

// The web app is served by the API itself. A simulator finds `npm start` on the machine that runs it.
const DEFAULT_API_URL = process.env.EXPO_OS === 'web' ? '' : 'http://localhost:3000';

export const API_URL = withoutTrailingSlash(process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL);

/** Where an outside service can reach whoever runs this app: the build's setting, or else the server's address. */
export const APP_CONTACT = process.env.EXPO_PUBLIC_CONTACT?.trim() || API_URL || globalThis.location?.origin;

export const PRODUCT_API_URL = withoutTrailingSlash(
  process.env.EXPO_PUBLIC_PRODUCT_API_URL || 'https://world.openfoodfacts.org',
);
