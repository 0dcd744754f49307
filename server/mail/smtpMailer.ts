import { createTransport } from 'nodemailer';

import type { Mailer } from './types';

/** Someone is waiting at the sign-in page. */
const TIMEOUT_MS = 15_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Options in the address's query, such as `?requireTLS=false`, outrank the ones set here. */
export function smtpMailer(address: string, from: string): Mailer {
  const url = new URL(address);
  const options = {
    requireTLS: !LOOPBACK.includes(url.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(options)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
