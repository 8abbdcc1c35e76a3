import { collection, write } from './requests';

export const profile = {
  save: (body) => write('me', null, 'PATCH', '/me', body),
  registerPush: (token) => write('me', null, 'PUT', '/me/push-token', { token }),
  signOutEverywhere: () => write('session', null, 'DELETE', '/sessions'),
};

export const passkeys = {
  ...collection('passkey', '/passkeys'),
  challenge: () => write('challenge', null, 'POST', '/passkeys/challenge', {}),
};
