import type { Mailer } from '../../server/mail/types';

/** Shows each message in the terminal, and sends none. */
export const printingMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\n┌ Mail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '│ ')}\n└\n`);
    return Promise.resolve();
  },
};
