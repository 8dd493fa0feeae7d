import { allowsPasskeys } from '../../../../src/utils/domain/account/passkeyOrigin';
import type { PasskeySupport } from '../../../../src/utils/domain/schemas/passkeys';
import type { Context } from '../../../platform/context';
import { ApiError } from '../../../platform/http/apiError';

/** The domain that passkeys belong to, and every origin that may use them. */
export type RelyingParty = { id: string; origins: string[] };

export function passkeySupport({ publicUrl, settings }: Context): PasskeySupport {
  if (!publicUrl || !allowsPasskeys(publicUrl)) return { origin: null, platforms: [] };
  const platforms: PasskeySupport['platforms'] = ['web'];
  // Phones fetch the well-known files from the domain itself, over HTTPS on its usual port.
  if (publicUrl === `https://${new URL(publicUrl).hostname}`) {
    if (settings.appleAppId) platforms.push('ios');
    if (settings.androidCertificates.length > 0) platforms.push('android');
  }
  return { origin: publicUrl, platforms };
}

function androidOrigin(certificate: string): string {
  return `android:apk-key-hash:${Buffer.from(certificate.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

/** An iOS app gives the same origin as the web, and an Android app the hash of its signing certificate. */
export function requireRelyingParty(context: Context): RelyingParty {
  const { origin } = passkeySupport(context);
  if (!origin) throw new ApiError('not_found', 'Passkeys are not set up on this server.');
  return {
    id: new URL(origin).hostname,
    origins: [origin, ...context.settings.androidCertificates.map(androidOrigin)],
  };
}
