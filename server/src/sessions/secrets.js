import { hash, randomBytes } from 'node:crypto';

export const FEED_KEY_PREFIX = 'feed.';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Only this is ever stored of a token, a passcode or a feed key. */
export const hashOf = (secret) => hash('sha256', secret, 'base64url');
