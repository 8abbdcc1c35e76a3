import nodemailer from 'nodemailer';
import { expect, it } from 'vitest';
import { transportOptions } from './mailer.js';

it.each([
  ['smtp://127.0.0.1:1025', false],
  ['smtp://localhost', false],
  ['smtp://[::1]:25', false],
  ['smtp://user:secret@mail.example.test:587', true],
  ['smtp://localhost.example.test', true],
])('mail to %s requires TLS: %s', (url, isRequired) => {
  expect(nodemailer.createTransport(transportOptions(url)).options.requireTLS).toBe(isRequired);
});
