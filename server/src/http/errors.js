import { inMegabytes, MAX_BODY_BYTES, MAX_DOCUMENT_BYTES, MAX_FEED_BYTES } from '@outturn/domain/limits';
import { describeRefusal, Refusal, refusal } from '@outturn/domain/refusal';
import { isCallerChanged, isDeadlock } from '../db/errors.js';
import { wordingFor } from './call.js';

const CODES = { 404: 'notFound', 406: 'unsupportedType', 415: 'unsupportedType', 429: 'tooManyRequests' };

function sizeLimitOf(endpoint) {
  if (!endpoint?.upload) return MAX_BODY_BYTES;
  return endpoint.may === 'feedPositions' ? MAX_FEED_BYTES : MAX_DOCUMENT_BYTES;
}

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (isCallerChanged(error) || isDeadlock(error)) return refusal(503, 'unavailable');
  const { statusCode } = error;
  if (statusCode === 413)
    return refusal(413, 'tooLarge', null, {
      megabytes: inMegabytes(sizeLimitOf(request.routeOptions.config.endpoint)),
    });
  return statusCode < 500
    ? refusal(statusCode, CODES[statusCode] ?? 'unreadableBody')
    : refusal(500, 'internal');
}

/** The one way out for every error. Logs get no row data, which a database error's `detail` would hold. */
export function answerError(error, request, reply) {
  const refused = toRefusal(error, request);
  if (refused.status === 500) request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  if (refused.status === 503)
    request.log.warn({ reason: (error.cause ?? error).message }, 'database unavailable');
  reply.code(refused.status).send(describeRefusal(refused, wordingFor(request)));
}
