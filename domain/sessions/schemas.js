import * as z from 'zod';
import { code, email, failsAs, line } from '../fields.js';
import { PASSCODE_DIGITS } from '../limits.js';

const passcode = code.refine(
  (digits) => digits.length === PASSCODE_DIGITS && /^\d+$/.test(digits),
  failsAs('notPasscode', { digits: PASSCODE_DIGITS }),
);

// The WebAuthn library checks the rest of an authenticator's answer.
const passkey = z.looseObject({
  id: z.base64url().max(1400),
  response: z.looseObject({ clientDataJSON: z.string().max(4000) }),
});

export const passcodeRequest = z.strictObject({ email });

/** `cookie` asks for the refresh token as an HttpOnly cookie, and lets that cookie stand in for one. */
export const credentials = z
  .strictObject({ email, passcode, passkey, refreshToken: z.string().max(200), cookie: z.boolean() })
  .partial();

export const newPasskey = z.strictObject({ name: line(60), passkey });
