import nodemailer from 'nodemailer';
import { layOut } from './layout.js';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const transportOptions = (url) => ({
  url,
  requireTLS: !LOOPBACK.test(new URL(url).hostname),
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
});

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(transportOptions(SMTP_URL), { from: MAIL_FROM });
  return {
    send: (user, message) =>
      transport.sendMail({
        to: { name: user.name, address: user.email },
        subject: message.subject,
        ...layOut(message),
      }),
  };
}
