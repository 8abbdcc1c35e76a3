import { describeRefusal, Refusal, refusal } from '@outturn/domain/refusal';
import { shifted, utcDate } from '@outturn/domain/time';
import { wordingIn } from '@outturn/domain/wording/shared';
import { setUpBusiness } from '../harness/business.js';
import { signIn } from '../harness/client.js';
import { createClock } from '../harness/clock.js';
import { route } from './router.js';
import { callerOf } from './sessions.js';
import { createSockets } from './sockets.js';

const REFUSAL_CODES = {
  401: 'signedOut',
  403: 'forbidden',
  422: 'exceedsLoaded',
  500: 'internal',
  503: 'unavailable',
};

/** The API in memory, set up with two companies and a user of every role, and able to fail on demand. */
export function createFake() {
  const state = {
    tables: {},
    signIns: [],
    passcodes: {},
    answers: new Map(),
    receivables: 0,
    ids: 0,
    isOffline: false,
  };
  const clock = createClock();
  const sockets = createSockets(state);
  const faults = [];
  const requests = [];
  let now = shifted(0, 0);

  const newId = () => `00000000-0000-4000-8000-${String((state.ids += 1)).padStart(12, '0')}`;

  async function answer(method, url, { body, headers = {} }, status) {
    // No two requests share an instant, so that their order shows in their times.
    now = shifted(Math.max(clock.now(), Date.parse(now) + 1), 0);
    const events = [];
    const caller = callerOf({ state }, headers.authorization?.replace('Bearer ', ''));
    const wording = wordingIn(caller.user?.locale ?? headers['accept-language']);
    const announce = (kind, id, audience, data) => events.push({ kind, id, audience, data });
    try {
      if (status) throw refusal(status, REFUSAL_CODES[status]);
      const response = await route(
        { state, ...caller, wording, now, today: utcDate(now), newId, announce },
        method,
        url,
        { body, headers },
      );
      sockets.publish(events);
      return response;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, body: describeRefusal(error, wording) };
    }
  }

  async function transport(method, url, request = {}) {
    const line = `${method} ${url}`;
    requests.push(line);
    const fault = faults.find(({ prefix, times }) => times > 0 && line.startsWith(prefix)) ?? {};
    fault.times -= 1;
    if (fault.delay) await new Promise((resolve) => setTimeout(resolve, fault.delay));
    if (fault.network || state.isOffline) throw new TypeError('Network request failed');
    const response = await answer(method, url, request, fault.status);
    await fault.hold;
    if (fault.lostReply) throw new TypeError('Network request failed');
    return response;
  }

  const mailbox = {
    async passcodeFor(email, request) {
      await request();
      return state.passcodes[email];
    },
  };

  return setUpBusiness({
    transport,
    clock,
    mailbox,
    requests,
    openSocket: sockets.open,
    signIn: (email) => signIn(transport, mailbox, email),
    createAdmin(email) {
      state.tables.user = [
        {
          id: newId(),
          email,
          name: 'admin',
          role: 'admin',
          companyId: null,
          active: true,
          locale: null,
          alertPrefs: {},
          passkeyOffered: false,
          version: 1,
        },
      ];
    },

    /**
     * Spoils the next request that starts with `prefix`, or the next `times`. A fault is a `status`, a `delay`
     * in milliseconds, a `network` failure, a `lostReply` after the write, or a promise to `hold` the reply for.
     */
    fail: (prefix, fault) => void faults.push({ prefix, times: 1, ...fault }),
    expireNewestToken: () => void ([...state.signIns].at(-1).token = null),
    setOffline(isOffline) {
      state.isOffline = isOffline;
      if (isOffline) sockets.dropAll();
    },
  });
}
