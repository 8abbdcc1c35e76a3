import { afterAll, beforeAll, describe } from 'vitest';
import { createFake } from '../fake/fake.js';
import { matchRoute } from '../fake/router.js';
import { setUpBusiness } from './business.js';
import { createClient } from './client.js';
import { startStack } from './stack.js';

/** Fails on any answer that departs from what the OpenAPI document promises. */
const heldToItsSchema = (transport) => async (method, url, request) => {
  const response = await transport(method, url, request);
  if (response.status < 300) matchRoute(method, url)?.endpoint.answer?.parse(response.body);
  return response;
};

function useWorld(start) {
  const world = {};
  beforeAll(async () => {
    Object.assign(world, await start());
    for (const [who, { session }] of Object.entries(world))
      if (session) world[who] = createClient(heldToItsSchema(world.transport), session);
  });
  afterAll(() => world.stop?.());
  return world;
}

/** A business on the real server for the tests of this file or block. The object is filled in before they run. */
export const useServer = (options) => useWorld(async () => setUpBusiness(await startStack(options)));

/** Runs the same tests against the real server and against the fake. */
export function describeContract(name, tests) {
  describe(`${name} on the server`, () => tests(useServer()));
  describe(`${name} on the fake`, () => tests(useWorld(createFake)));
}

/** The refusal that a request meets. It is a failure if it meets none. */
export const refusalOf = (request) =>
  request.then(
    (answer) => Promise.reject(new Error(`Expected a refusal, but got ${JSON.stringify(answer)}`)),
    ({ status, code, message, details }) => ({ status, code, message, field: details?.[0].field, details }),
  );
