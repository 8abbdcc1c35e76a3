import { found } from '@outturn/domain/refusal';

/** The origins from which this server accepts a passkey: its own address and the Android app. */
export const passkeyOrigins = ({ PUBLIC_URL, ANDROID_CERT_FINGERPRINTS }) => [
  PUBLIC_URL,
  ...ANDROID_CERT_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  ),
];

/** The files by which iOS and Android check that the app may use this domain's passkeys. */
export function serveAssociationFiles(app, { APPLE_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS }) {
  app.get('/.well-known/apple-app-site-association', async () =>
    found(
      APPLE_APP_IDS.length > 0 && {
        webcredentials: { apps: APPLE_APP_IDS },
        applinks: {
          details: [{ appIDs: APPLE_APP_IDS, components: [{ '/': '/api/*', exclude: true }, { '/': '*' }] }],
        },
      },
    ),
  );
  app.get('/.well-known/assetlinks.json', async () =>
    found(
      ANDROID_CERT_FINGERPRINTS.length > 0 && [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
          },
        },
      ],
    ),
  );
}
