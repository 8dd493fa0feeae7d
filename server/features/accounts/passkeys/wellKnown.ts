import { expo as app } from '../../../../app.json';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { notFound } from '../../../platform/http/apiError';

/** The files by which the domain tells a phone which apps may use its passkeys. */
export function wellKnownRoutes(api: Api, { settings: { appleAppId, androidCertificates } }: Context): void {
  const config = { access: 'anyone' } as const;

  api.get('/.well-known/apple-app-site-association', { config, schema: { summary: "The iOS app's identity" } }, () => {
    if (!appleAppId) throw notFound();
    return { webcredentials: { apps: [appleAppId] } };
  });

  api.get('/.well-known/assetlinks.json', { config, schema: { summary: "The Android app's identity" } }, () => {
    if (androidCertificates.length === 0) throw notFound();
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: app.android.package,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ];
  });
}
