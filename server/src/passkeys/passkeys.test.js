import { MINUTE } from '@outturn/domain/time';
import { expect, it } from 'vitest';
import { refusalOf, useServer } from '../../../dev/harness/suite.js';
import { passkeyOrigins } from './association.js';

const w = useServer({
  settings: { APPLE_APP_IDS: 'TEAM.app.outturn', ANDROID_CERT_FINGERPRINTS: 'FB:FF:00' },
});

it('publishes the phones’ association files, and accepts the Android app’s origin', async () => {
  const read = async (name) => (await fetch(`${w.url}/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).webcredentials).toEqual({ apps: ['TEAM.app.outturn'] });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.outturn', sha256_cert_fingerprints: ['FB:FF:00'] } },
  ]);
  expect(passkeyOrigins(w.services.settings)).toEqual(['http://localhost', 'android:apk-key-hash:-_8A']);
});

it('needs a recent sign-in to add a passkey, which a refresh is not', async () => {
  expect(await w.ops.post('/passkeys/challenge')).toMatchObject({ rp: { id: 'localhost' } });
  w.clock.advance(16 * MINUTE);
  expect((await refusalOf(w.ops.post('/passkeys/challenge'))).code).toBe('recentSignInRequired');
});
