import escape from 'escape-html';

import { CODE_MINUTES } from '../queries/mailedCodes';
import type { Texts } from './texts';

function page(texts: Texts, title: string, lead: string, content = ''): string {
  return `<!doctype html>
<html lang="${texts.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)} · Stemtally</title>
    <link rel="icon" href="/oauth/mark.svg">
    <link rel="stylesheet" href="/oauth/page.css">
  </head>
  <body>
    <main>
      <div class="wordmark">Stemtally</div>
      <h1>${escape(title)}</h1>
      <p>${escape(lead)}</p>
      ${content}
    </main>
  </body>
</html>`;
}

function field(name: string, label: string, attributes: string, problem?: string): string {
  const invalid = problem ? 'aria-invalid="true" aria-describedby="problem"' : '';
  return `<div class="field">
    <label for="${name}">${escape(label)}</label>
    <input id="${name}" name="${name}" ${attributes} ${invalid} required autofocus>
    ${problem ? `<p id="problem" class="problem" role="alert">${escape(problem)}</p>` : ''}
  </div>`;
}

// Forms and links lead to the page's own address, whose query holds the app's request.

export function emailPage(texts: Texts, email = '', problem?: string): string {
  const attributes = `type="email" autocomplete="email" value="${escape(email)}"`;
  const form = `<form method="post" novalidate>
    ${field('email', texts.email, attributes, problem)}
    <button class="button">${escape(texts.sendCode)}</button>
    <p class="note">${escape(texts.privacy)}</p>
  </form>`;
  return page(texts, texts.signIn, texts.intro, form);
}

export function codePage(texts: Texts, email: string, problem?: string): string {
  const form = `<form method="post" novalidate>
    <input type="hidden" name="email" value="${escape(email)}">
    ${field('code', texts.code, 'inputmode="numeric" autocomplete="one-time-code"', problem)}
    <button class="button">${escape(texts.signIn)}</button>
    <div>
      <button class="button quiet" name="resend" value="yes">${escape(texts.sendAnother)}</button>
      <a class="button quiet" href="">${escape(texts.otherAddress)}</a>
    </div>
  </form>`;
  return page(texts, texts.checkMail, texts.sentTo(email, CODE_MINUTES), form);
}

export const badLinkPage = (texts: Texts): string =>
  page(texts, texts.badLink, texts.badLinkAdvice);
