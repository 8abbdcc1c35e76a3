import { once } from 'node:events';
import { createServer } from 'node:http';
import escape from 'escape-html';
import { LOGINS } from '../demo/logins.js';

const SHOWN = 30;

const pageOf = (messages) => `<!doctype html>
<meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Outturn mailbox</title>
<body style="max-width:560px;margin:24px auto;padding:0 16px;background:#F8F9FA;font:14px system-ui">
<h1>Mailbox</h1>
<p>What the dev server has sent, newest first. <a href="/">Check again</a></p>
${messages
  .map(
    (
      { to, subject, html, at },
      index,
    ) => `<details ${index === 0 ? 'open' : ''} style="padding:12px 0;border-top:1px solid #E5E7EB">
  <summary><b>${escape(subject)}</b> to ${escape(to)}, ${at.toLocaleTimeString()}</summary>
  <iframe sandbox title="Message" srcdoc="${escape(html)}" style="width:100%;height:380px;border:0"></iframe>
</details>`,
  )
  .join('')}`;

/**
 * Shows the mailbox at `/`. For the sign-in panel, `POST /passcodes/WHO` asks the server for a demo user's
 * passcode and answers with the one that arrives.
 */
export async function startInbox({ mailbox, visitor, host, port, appUrl }) {
  const server = createServer(async (request, response) => {
    const login =
      request.method === 'POST' &&
      Object.entries(LOGINS).find(([who]) => request.url === `/passcodes/${who}`)?.[1];
    if (!login)
      return response
        .writeHead(200, { 'content-type': 'text/html' })
        .end(pageOf(mailbox.messages.slice(-SHOWN).reverse()));

    const { email } = login;
    const passcode = await mailbox
      .passcodeFor(email, () => visitor.post('/session/passcode', { email }))
      .catch(() => null);
    response.writeHead(passcode ? 200 : 504, {
      'content-type': 'application/json',
      'access-control-allow-origin': appUrl,
    });
    response.end(JSON.stringify({ email, passcode }));
  });
  await once(server.listen(port, host), 'listening');
  return () => server.close();
}
