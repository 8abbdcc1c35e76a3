/** Sends a request over HTTP, giving `{ status, headers, body }`. The API fake's `send` has the same shape. */
export const overHttp =
  (url) =>
  async (method, path, { body, headers } = {}) => {
    const isJson = body !== undefined && !headers?.['content-type'] && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };

/**
 * The API as one caller. `get`, `post` and the rest give the answer or throw the refusal with its `status`;
 * `send` gives either. An expired session token is refreshed.
 */
export function createClient(transport, session = {}) {
  const client = {
    session,
    async send(method, path, body, headers) {
      const attempt = () =>
        transport(method, path, { body, headers: { authorization: `Bearer ${session.token}`, ...headers } });
      const response = await attempt();
      const { refreshToken } = session;
      if (response.status !== 401 || !refreshToken) return response;
      const refreshed = await transport('POST', '/session/refresh', { body: { refreshToken } });
      if (refreshed.status !== 200) return response;
      Object.assign(session, refreshed.body);
      return attempt();
    },
    items: async (path) => (await client.get(path)).items,
  };

  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = async (path, body, headers) => {
      const { status, body: answer } = await client.send(method.toUpperCase(), path, body, headers);
      if (status >= 400) throw Object.assign(new Error(), answer, { status, path });
      return answer;
    };
  }
  return client;
}

/** Signs in by the real passcode flow. */
export async function signIn(transport, mailbox, email) {
  const visitor = createClient(transport);
  const passcode = await mailbox.passcodeFor(email, () => visitor.post('/session/passcode', { email }));
  return createClient(transport, await visitor.post('/session', { email, passcode }));
}
