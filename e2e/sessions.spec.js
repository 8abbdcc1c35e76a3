import { DAY, MINUTE } from '@outturn/domain/time';
import { expect } from '@playwright/test';
import { EMAILS } from '../dev/harness/business.js';
import { signInOnPage } from '../dev/harness/chromium.js';
import { DESK, test } from './support.js';

test('a passkey is added, named and signs in; a replayed, late or removed one is refused', async ({
  w,
  open,
}) => {
  const user = await open('viewerA', '/settings');
  const { page } = user;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  await user.tap('Add a passkey', /^Passkey of/);
  await user.type({ Name: 'Laptop' });
  await user.tap('Save', 'Sign out');
  const [answer] = await Promise.all([
    page.waitForRequest((request) => request.url().endsWith('/api/session') && request.method() === 'POST'),
    user.tap('Use a passkey'),
  ]);
  await user.tap('Your profile and settings', 'Sign out');
  // Synced passkeys count nothing, so the challenge alone must stop a replay.
  await w.sql('update passkeys set counter = 0');
  expect((await w.transport('POST', '/session', { body: answer.postDataJSON() })).status).toBe(401);

  await page.route(
    '**/api/session/challenge',
    async (route) => {
      const response = await route.fetch();
      w.clock.advance(6 * MINUTE);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await user.tap('Use a passkey');
  await user.sees('This passkey was not accepted');

  await user.tap(
    'Use a passkey',
    'Your profile and settings',
    /^Laptop/,
    'Remove passkey',
    'Delete',
    'Sign out',
    'Use a passkey',
  );
  await user.sees('This passkey was not accepted');
});

test('a session that expires on a cargo returns to that cargo', async ({ w, open }) => {
  const { id } = await w.make.cargo();
  const user = await open('viewerA', '/cargoes');
  await user.tap(/^OT-1001/);
  await user.sees('Quantities');
  w.clock.advance(31 * DAY);
  await (await w.signIn(EMAILS.ops)).patch(`/cargoes/${id}`, { grade: 'Murban' });
  await user.sees(/^Your session has ended/);
  expect(await user.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('OT-1001');
  await signInOnPage(user.page, w.mailbox, EMAILS.viewerA);
  await user.sees('Quantities');
  await expect(user.page).toHaveURL(`/cargoes/${id}`);
});

test('a pending user gets in when given a role, and is out at once when deactivated', async ({ w, open }) => {
  const user = await open('pending');
  await user.sees('Access is pending');
  const admin = await open('admin', `/admin/users/${w.pending.session.user.id}`, { viewport: DESK });
  await admin.tap('Edit', 'Operations staff', 'Save', 'Confirm');
  await user.sees('Vessels at sea');
  await admin.tap('Deactivate', 'Confirm');
  await user.sees('Welcome aboard');
});

test('the refresh token is out of scripts’ reach, and nothing of one user is left for the next', async ({
  w,
  open,
}) => {
  const user = await open('viewerA', `/cargoes/${(await w.make.cargo()).id}`, { viewport: DESK });
  await user.sees('OT-1001');
  const stored = () =>
    user.page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
  const [cookie] = await user.page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(await stored()).not.toContain(cookie.value);

  await user.tap('Settings', 'Français', 'Se déconnecter');
  await signInOnPage(user.page, w.mailbox, EMAILS.viewerB);
  await user.sees('Birch Trading', 'Vessels at sea');
  await expect(user.page).toHaveURL('/');
  expect(await stored()).not.toMatch(/Alder|OT-1001/);
});
