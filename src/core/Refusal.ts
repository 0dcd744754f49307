import type { Locale } from './i18n/locale';

/** A request turned down for a reason that the user can act on. Nothing was changed. */
export class Refusal extends Error {
  readonly explain: (locale: Locale) => string;

  constructor(reason: string, explain: (locale: Locale) => string) {
    super(reason);
    this.explain = explain;
  }
}

/** The error's message and those of its causes, innermost first. */
function messagesOf(error: unknown): string[] {
  if (!(error instanceof Error)) return [String(error)];
  return [
    ...(error.cause === undefined ? [] : messagesOf(error.cause)),
    `${error.name}: ${error.message}`,
  ];
}

/** How SQLite, the phones' file systems and browsers each say that storage has run out. */
const NO_ROOM = /disk is full|SQLITE_FULL|disk I\/O error|ENOSPC|no space left|out of space|quota/i;

/** What to tell the user about any failure. */
export function explainFailure(error: unknown, locale: Locale): string {
  if (error instanceof Refusal) return error.explain(locale);
  const messages = messagesOf(error);
  if (messages.some((message) => NO_ROOM.test(message))) return locale.t.common.storageFull;
  return locale.t.common.unexpected((messages[0] ?? '').slice(0, 200));
}
