export const { DEV_HOST, PORT = '4000', MAILBOX_PORT = '4025', APP_PORT = '8081' } = process.env;

/** Everything stays on loopback unless DEV_HOST names the address at which other devices are to reach it. */
export const host = DEV_HOST ? '0.0.0.0' : '127.0.0.1';

export const [apiUrl, inboxUrl, appUrl] = [PORT, MAILBOX_PORT, APP_PORT].map(
  (port) => `http://${DEV_HOST || 'localhost'}:${port}`,
);
