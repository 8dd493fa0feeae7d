import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings/settings';

const PRODUCT_IMAGE_HOSTS = ['org', 'net'].flatMap((ending) => [
  `https://openfoodfacts.${ending}`,
  `https://*.openfoodfacts.${ending}`,
]);

export function webAppHeaders(settings: Settings): onRequestHookHandler {
  const productApi = new URL(settings.productApiUrl).origin;
  const directives = {
    defaultSrc: ["'self'"],
    // The barcode scanner is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:', ...PRODUCT_IMAGE_HOSTS],
    connectSrc: ["'self'", productApi],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  };
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    xFrameOptions: { action: 'deny' },
    // A trial is often served over plain HTTP, and must not pin its host to HTTPS.
    strictTransportSecurity: settings.mode === 'live',
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}

/** The API sends data, never a page, so a few fixed headers say all that a browser needs to know. */
export function apiHeaders({ mode }: Settings): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(mode === 'live' && { 'strict-transport-security': 'max-age=31536000; includeSubDomains' }),
  };
}
