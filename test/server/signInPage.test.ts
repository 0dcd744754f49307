import { signInWindow } from '../../dev/server/httpDevice';
import { allRows, newEmail, serverForTests, signedIn } from '../support/serverCalls';

const server = serverForTests();

async function askForCode(email = newEmail(), changes = {}) {
  const window = signInWindow(server.url, changes);
  const page = await (await window.submit({ email })).text();
  const type = (code) => window.submit({ email, code });
  return { window, email, page, type, code: server.inbox.codeFor(email) };
}

const other = (code, by = 1) => String((Number(code) + by) % 1e8).padStart(8, '0');

test('a mailed code signs in once, and the app gets its state back', async () => {
  const { code, type } = await askForCode(newEmail(), { state: 'a b&c' });
  expect(code).toMatch(/^\d{8}$/);
  const accepted = await type(` ${code.slice(0, 4)} ${code.slice(4)}\n`);
  expect(accepted.headers.get('Location')).toMatch(
    /^stemtally:\/\/signed-in\?code=[\w.-]+&state=a\+b%26c$/,
  );
  expect((await type(code)).status).toBe(400);
});

test('codes differ, and neither the page nor the database holds one', async () => {
  const [first, second] = [await askForCode(), await askForCode()];
  expect(first.code).not.toBe(second.code);
  const stored = (await allRows(server)).join();
  expect(stored).toContain(first.email);
  expect(first.page + stored).not.toContain(first.code);
  expect(stored).not.toContain(Buffer.from(first.code).toString('hex'));
});

test.each([
  ['9 minutes', 303],
  ['10 minutes', 400],
])('after %s a code gets %d', async (age, status) => {
  const { email, code, type } = await askForCode();
  await server.sql(
    'update mailed_codes set expires_at = expires_at - $2::interval where email = $1',
    [email, age],
  );
  expect((await type(code)).status).toBe(status);
});

test.each([
  [4, 303],
  [5, 400],
])('after %d wrong guesses at once, the right code gets %d', async (count, status) => {
  const { code, type } = await askForCode();
  const guesses = await Promise.all(Array.from(Array(count), (_, i) => type(other(code, i + 1))));
  expect(guesses.map((guess) => guess.status)).toEqual(Array(count).fill(400));
  expect((await type(code)).status).toBe(status);
});

test('a code that is typed twice at once signs in once', async () => {
  const { code, type } = await askForCode();
  const replies = await Promise.all([type(code), type(code), type(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([303, 400, 400]);
});

test('a code is good only for its address and its window, until a new one is sent', async () => {
  const { window, email, code, type } = await askForCode();
  expect((await window.submit({ email: newEmail(), code })).status).toBe(400);
  expect((await signInWindow(server.url).submit({ email, code })).status).toBe(400);
  await window.submit({ email, code: '', resend: 'yes' });
  expect((await type(code)).status).toBe(400);
  expect((await type(server.inbox.codeFor(email))).status).toBe(303);
});

test('cruiser and lead can sign in to one account at the same time', async () => {
  const cruiser = await askForCode();
  const lead = await askForCode(cruiser.email);
  expect((await cruiser.type(cruiser.code)).status).toBe(303);
  expect((await lead.type(lead.code)).status).toBe(303);
});

test('capitals and spaces in an address lead to the same account', async () => {
  const { email } = await signedIn(server);
  const typed = ` ${email.toUpperCase()} `;
  const window = signInWindow(server.url);
  await window.submit({ email: typed });
  expect((await window.submit({ email: typed, code: server.inbox.codeFor(email) })).status).toBe(
    303,
  );
  expect(
    await server.sql('select from accounts where email ilike $1', [`%${email}%`]),
  ).toHaveLength(1);
});

test.each([
  '',
  'cruiser@gmail',
  'a@stemtally.test, b@stemtally.test',
  'a@stemtally.test\nBcc: b@stemtally.test',
  '"><b>@stemtally.test',
])('the address %j gets a message and no mail', async (email) => {
  const sent = server.inbox.messages.length;
  const page = await (await signInWindow(server.url).submit({ email })).text();
  expect(page).toContain('Enter an address like');
  expect(page).not.toContain('<b>');
  expect(server.inbox.messages).toHaveLength(sent);
});

test('the redirect address must match exactly, and PKCE is required', async () => {
  const own = `${server.url}/signed-in`;
  const open = (changes) =>
    fetch(signInWindow(server.url, changes).address, { redirect: 'manual' });
  expect((await open({ redirect_uri: own })).status).toBe(200);
  for (const changes of [
    { redirect_uri: `${own}/` },
    { redirect_uri: `${own}?next=1` },
    { redirect_uri: own.replace(/:\d+/, ':1') },
    { redirect_uri: '' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { client_id: 'another' },
    { response_type: 'token' },
  ]) {
    const reply = await open(changes);
    expect([changes, reply.status]).toEqual([changes, 400]);
    expect(await reply.text()).toContain('This sign-in link does not work');
  }
});

test.each([
  ['es', 'Revise su correo', 'Sirve una sola vez'],
  ['pt', 'Confira seu e-mail', 'Ele funciona uma vez'],
  ['fi', 'Check your email', 'It works once'],
])('page and mail follow the app’s language %s', async (language, heading, mail) => {
  const { page } = await askForCode(newEmail(), { ui_locales: language });
  expect(page).toContain(`<h1>${heading}</h1>`);
  expect(server.inbox.messages.at(-1).source).toContain(mail);
});

test('two processes together mail one address ten codes an hour', async () => {
  const urls = [server.url, (await server.addProcess()).url];
  const email = newEmail();
  const replies = [];
  for (let i = 0; i < 12; i++) replies.push(await signInWindow(urls[i % 2]).submit({ email }));
  expect(replies.map(({ status }) => status)).toEqual([...Array(10).fill(200), 429, 429]);
  expect(await replies[11].text()).toMatch(/Try again in \d+ min/);
  expect(server.inbox.messages.filter(({ to }) => to.includes(email))).toHaveLength(10);
});

describe('with a limit of two codes for each IP address', () => {
  const strict = serverForTests({ CODES_PER_IP: '2' });

  test('a failed mail is reported, and the third address is refused', async () => {
    const ask = () => signInWindow(strict.url).submit({ email: newEmail() });
    expect((await ask()).status).toBe(200);
    await strict.inbox.stop();
    expect(await (await ask()).text()).toContain('The email could not be sent');
    expect((await ask()).status).toBe(429);
  });
});
