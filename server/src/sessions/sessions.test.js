import { DAY, HOUR, MINUTE } from '@outturn/domain/time';
import { expect, it } from 'vitest';
import { useServer } from '../../../dev/harness/suite.js';

const logged = [];
const w = useServer({ settings: { LOG_LEVEL: 'debug' }, logStream: { write: (line) => logged.push(line) } });

const post = (path, body, headers, server = w) => server.transport('POST', path, { body, headers });
const passcodeOf = (email) => w.mailbox.passcodeFor(email, () => post('/session/passcode', { email }));
const attempt = async (email, passcode, server) =>
  (await post('/session', { email, passcode }, {}, server)).status;
const refresh = (refreshToken) => post('/session/refresh', { refreshToken });
const statusWith = async (token) =>
  (await w.transport('GET', '/me', { headers: { authorization: `Bearer ${token}` } })).status;
const newAddress = async () =>
  (await w.admin.post('/users', { email: `${crypto.randomUUID()}@alder.test` })).email;
const wrong = (passcode) => passcode.replace(/^./, (digit) => (Number(digit) + 1) % 10);

it('answers every address alike, and mails only those that an admin added', async () => {
  const email = await newAddress();
  const stranger = await post('/session/passcode', { email: 'stranger@example.test' });
  await w.mailbox.passcodeFor(email, async () =>
    expect(await post('/session/passcode', { email: email.toUpperCase() })).toMatchObject({
      status: 200,
      body: stranger.body,
    }),
  );
  expect(w.mailbox.messages.filter(({ to }) => to.startsWith('stranger'))).toEqual([]);
});

it('takes a passcode once, for ten minutes and five tries', async () => {
  const email = await newAddress();
  const used = await passcodeOf(email);
  expect([await attempt(email, `${used.slice(0, 4)} ${used.slice(4)}`), await attempt(email, used)]).toEqual([
    200, 401,
  ]);

  const guessed = await passcodeOf(email);
  for (let tries = 0; tries < 5; tries += 1) await attempt(email, wrong(guessed));
  expect(await attempt(email, guessed)).toBe(401);

  const late = await passcodeOf(email);
  w.clock.advance(10 * MINUTE);
  expect(await attempt(email, late)).toBe(401);
});

it('allows ten failures an hour across servers and codes, and never blocks a refresh', async () => {
  const email = await newAddress();
  const { session } = await w.signIn(email);
  const servers = [w, await w.addServer()];
  const statuses = await Promise.all(
    Array.from({ length: 14 }, (_, index) => attempt(email, '00000000', servers[index % 2])),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  expect(await attempt(email, await passcodeOf(email))).toBe(429);
  expect((await refresh(session.refreshToken)).status).toBe(200);
  w.clock.advance(HOUR);
  expect(await attempt(email, await passcodeOf(email))).toBe(200);
});

it('lets a refresh token work until its successor is used, and then ends the sign-in', async () => {
  const { refreshToken: first } = (await w.signIn(await newAddress())).session;
  await refresh(first);
  const second = (await refresh(first)).body;
  const third = (await refresh(second.refreshToken)).body;
  expect(await statusWith(third.token)).toBe(200);
  expect((await refresh(first)).status).toBe(401);
  expect([await statusWith(third.token), (await refresh(third.refreshToken)).status]).toEqual([401, 401]);
});

it('gives a browser its refresh token only as a cookie, and starts in the device’s language', async () => {
  const email = await newAddress();
  const { body, headers } = await post(
    '/session',
    { email, passcode: await passcodeOf(email), cookie: true },
    { 'accept-language': 'de-DE,es-ES;q=0.8' },
  );
  expect(body).toEqual({ token: expect.any(String), user: expect.objectContaining({ locale: 'es' }) });
  expect(headers['set-cookie']).toMatch(/Path=\/api\/session; HttpOnly; SameSite=Strict/);
  const renewed = await post(
    '/session/refresh',
    { cookie: true },
    { cookie: headers['set-cookie'].split(';')[0] },
  );
  expect(Object.keys(renewed.body)).toEqual(['token', 'user']);
});

it('signs out here with the push registration, or everywhere', async () => {
  const email = await newAddress();
  const [phone, laptop, tablet] = [await w.signIn(email), await w.signIn(email), await w.signIn(email)];
  expect((await phone.put('/me/push-token', { token: 'phone' })).pushTokens).toEqual(['phone']);
  await phone.delete('/session');
  expect(await statusWith(phone.session.token)).toBe(401);
  expect((await laptop.get('/me')).pushTokens).toEqual([]);
  await laptop.delete('/sessions');
  expect((await refresh(tablet.session.refreshToken)).status).toBe(401);
});

it('keeps tokens and passcodes out of the database and the log', async () => {
  const email = await newAddress();
  const { session } = await w.signIn(email);
  await statusWith(session.token);
  const passcode = await passcodeOf(email);
  const rows = await w.sql(
    'select hash from passcodes union select hash from session_tokens union select hash from refresh_tokens',
  );
  expect(logged.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: 'POST /session', status: 200 }),
  );
  for (const secret of [session.token, session.refreshToken, passcode])
    expect(JSON.stringify(rows) + logged.join()).not.toContain(secret);
});

it('ends a session token after 15 minutes and a refresh token after 30 days', async () => {
  const { token, refreshToken } = (await w.signIn(await newAddress())).session;
  w.clock.advance(14 * MINUTE);
  expect(await statusWith(token)).toBe(200);
  w.clock.advance(MINUTE);
  expect(await statusWith(token)).toBe(401);
  w.clock.advance(30 * DAY);
  expect((await refresh(refreshToken)).status).toBe(401);
});

it('lets an office of people sign in from one address, and then says to wait', async () => {
  const server = await w.addServer();
  const statuses = [];
  for (let round = 0; round < 25; round += 1) {
    statuses.push(
      ...(await Promise.all(
        Array.from({ length: 50 }, async () => (await post('/session/refresh', {}, {}, server)).status),
      )),
    );
  }
  expect(statuses.filter((status) => status === 429)).toHaveLength(50);
});
