import { may } from '@outturn/domain/access';
import { ENDPOINTS } from '@outturn/domain/api/endpoints';
import { MAX_FEED_BYTES } from '@outturn/domain/limits';
import { refusal } from '@outturn/domain/refusal';
import { MINUTE } from '@outturn/domain/time';
import { isCallerChanged } from '../db/errors.js';
import { ROUTES } from '../routes.js';
import { callOf } from './call.js';
import { writeOnce } from './idempotency.js';

const ANONYMOUS_LIMIT = { max: 1200, timeWindow: MINUTE };
const HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];

function serveEndpoint(api, services, name, endpoint) {
  const [method, url] = name.split(' ');
  const isAnonymous = endpoint.may === 'anyone';
  const handle = async (call) => (await ROUTES[name](call)) ?? { ok: true };
  // Signing in keeps its failures, and an upload must not hold a connection while it arrives.
  const opensOwnTransactions = method === 'GET' || isAnonymous || endpoint.upload;

  async function identify(request) {
    request.user = await services.callers.identify(tokenOf(request));
    if (!may(request.user, endpoint.may)) throw refusal(403, 'forbidden');
  }

  async function authorise(request) {
    const remembered = !endpoint.upload && services.callers.remembered(tokenOf(request));
    if (remembered && may(remembered, endpoint.may)) request.user = remembered;
    else await identify(request);
  }

  function run(request, reply) {
    const call = callOf(services, endpoint, request, reply);
    return opensOwnTransactions ? handle(call) : writeOnce(call, endpoint, handle);
  }

  api.route({
    method,
    url,
    exposeHeadRoute: isAnonymous,
    config: { endpoint, rateLimit: isAnonymous && method !== 'GET' ? ANONYMOUS_LIMIT : undefined },
    onRequest: isAnonymous ? [] : [authorise],
    async handler(request, reply) {
      reply.code(endpoint.status ?? 200).headers(HEADERS);
      try {
        return await run(request, reply);
      } catch (error) {
        // The remembered caller may be out of date, and a refusal should be in their present language.
        if (request.user && (isCallerChanged(error) || error.status < 500)) await identify(request);
        if (!isCallerChanged(error) || endpoint.upload) throw error;
        return run(request, reply);
      }
    },
    onResponse(request, reply, done) {
      const level = method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
      request.log[level](
        {
          route: name,
          id: request.params.id,
          user: request.user?.id,
          status: reply.statusCode,
          ms: Math.round(reply.elapsedTime),
        },
        'request',
      );
      done();
    },
  });
}

/** Serves every endpoint: authorise, validate, then run its route as the caller's database role. */
export function serveApi(api, services) {
  api.decorateRequest('user', null);
  // Many clients name JSON as the content type of every request, also of a DELETE, which has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    request.method === 'DELETE' ? done(null, undefined) : parseJson(request, text, done),
  );
  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    if (endpoint.may !== 'feedPositions') {
      serveEndpoint(api, services, name, endpoint);
      continue;
    }
    api.register(async (feed) => {
      feed.removeAllContentTypeParsers();
      feed.addContentTypeParser(
        endpoint.upload,
        { parseAs: 'buffer', bodyLimit: MAX_FEED_BYTES },
        async (_request, bytes) => bytes,
      );
      serveEndpoint(feed, services, name, endpoint);
    });
  }
}
