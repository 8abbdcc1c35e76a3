import { readRequest } from '@outturn/domain/api/request';
import { LOCALES } from '@outturn/domain/vocabulary';
import { wordingIn } from '@outturn/domain/wording/shared';
import { asCaller, asGate } from '../db/entries.js';
import { startWork } from '../work.js';

const askedLocale = (request) =>
  request.headers['accept-language']
    ?.toLowerCase()
    .match(/(?<=^|[, ])[a-z]{2}\b/g)
    ?.find((language) => LOCALES.includes(language));

export const wordingFor = (request) => wordingIn(request.user?.locale ?? askedLocale(request));

/** What a route is handed: the caller, the validated request, and the database as that caller. */
export function callOf(services, endpoint, request, reply) {
  const { user } = request;
  const enter = user ? (now) => asCaller(user, now) : asGate;
  return startWork(services, enter, {
    user,
    request,
    reply,
    wording: wordingFor(request),
    ...readRequest(endpoint, request),
  });
}
