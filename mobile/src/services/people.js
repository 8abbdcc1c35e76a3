import { collection } from './requests';

export const companies = collection('company', '/companies');
export const users = collection('user', '/users');

const { list, save, remove } = collection('feedKey', '/feed-keys');

// A new key's answer holds its secret, which must not reach the cache.
export const feedKeys = { list, remove, issue: (body) => ({ ...save(null, body), answers: null }) };
