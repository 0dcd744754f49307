import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface Inbox {
  url: string;
  /** Each message as it arrived, oldest first. */
  messages: { to: string[]; source: string }[];
  /** The sign-in code in the latest message to an address. */
  codeFor: (email: string) => string;
  stop: () => Promise<void>;
}

/** An SMTP server on a free loopback port, which keeps what it receives. */
export async function startInbox(): Promise<Inbox> {
  const messages: Inbox['messages'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then((source) => {
        messages.push({ to: envelope.rcptTo.map(({ address }) => address), source });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    codeFor(email) {
      const code = /^\d+$/m.exec(messages.findLast(({ to }) => to.includes(email))?.source ?? '');
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code[0];
    },
    stop: () => new Promise((closed) => smtp.close(closed)),
  };
}
