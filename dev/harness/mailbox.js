import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const PATIENCE_MS = 20_000;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const messages = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let server;

  function onData(stream, session, done) {
    simpleParser(stream).then(({ subject, text, html }) => {
      for (const { address } of session.envelope.rcptTo)
        messages.push({ to: address, subject, text, html, at: new Date() });
      arrivals.emit('mail');
      done();
    }, done);
  }

  async function listen(port) {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData,
    }).on('error', () => {});
    await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
    return server.server.address().port;
  }
  const port = await listen(0);

  /** The first message from index `since` on that `matches`, waiting for it if need be. */
  async function waitFor(matches, since = 0) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (!messages.slice(since).some(matches)) await once(arrivals, 'mail', { signal });
    return messages.slice(since).find(matches);
  }

  const passcodeIn = ({ text }) => /^\d{8}$/m.exec(text)?.[0];

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    waitFor,

    /** The passcode that reaches an address once `request` has asked for one. */
    async passcodeFor(email, request) {
      const since = messages.length;
      await request();
      return passcodeIn(await waitFor((message) => message.to === email && passcodeIn(message), since));
    },

    stop: () => new Promise((resolve) => server.close(resolve)),
    restart: () => listen(port),
  };
}
