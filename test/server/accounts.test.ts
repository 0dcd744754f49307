import { noisePicture, photographed } from '../../dev/samples/photographed';
import { signInWindow } from '../../dev/server/httpDevice';
import { allRows, caller, packed, serverForTests, signedIn } from '../support/serverCalls';

const server = serverForTests();

async function accountWithBackup() {
  const user = await signedIn(server);
  const jpeg = noisePicture();
  const { bundle } = photographed('Mine', 5, [jpeg]);
  const { version } = await user.upload(bundle);
  const photo = `/photos/${bundle.photos[0].id}`;
  await user.call('PUT', photo, jpeg);
  return { user, bundle, version, jpeg, photo, backup: `/backup/${bundle.project.id}` };
}

test('without a token every call gets 401', async () => {
  const { backup, photo } = await accountWithBackup();
  for (const [method, path] of [
    ['GET', '/backups'],
    ['GET', backup],
    ['POST', backup],
    ['GET', photo],
    ['PUT', photo],
    ['DELETE', '/account'],
  ]) {
    expect([path, (await caller(server, '').call(method, path)).status]).toEqual([path, 401]);
  }
});

test('one account can read, change and delete nothing of another’s', async () => {
  const { user, bundle, version, jpeg, photo, backup } = await accountWithBackup();
  const listed = await user.get('/backups');
  const other = await signedIn(server);

  expect(await other.get('/backups')).toMatchObject({ projects: [], usedBytes: 0 });
  for (const path of [backup, `${backup}?version=${version}`, photo]) {
    expect((await other.get(path)).status).toBe(404);
  }

  const theirs = { ...bundle, project: { ...bundle.project, name: 'Theirs' } };
  const theirPicture = noisePicture();
  let last = await other.upload(theirs, { version });
  expect(last).toMatchObject({
    versions: [{ name: 'Theirs' }],
    missingPhotoIds: [bundle.photos[0].id],
  });
  last = await other.upload(theirs, { over: version });
  for (let i = 0; i < 11; i++) last = await other.upload(theirs, { base: last.version });
  await other.call('PUT', photo, theirPicture);
  expect((await other.get(photo)).bytes).toEqual(theirPicture);
  expect((await other.get(backup)).bytes).toEqual(packed(theirs));
  expect((await other.call('DELETE', '/account')).status).toBe(204);

  expect(await user.get('/backups')).toEqual(listed);
  expect((await user.get(backup)).bytes).toEqual(packed(bundle));
  expect((await user.get(photo)).bytes).toEqual(jpeg);
});

test('deleting an account leaves no row, and tells its other devices', async () => {
  // Counts by IP address belong to no account.
  const rows = async () => (await allRows(server)).filter((row) => !row.includes('-by-ip:'));
  const before = await rows();
  const { user } = await accountWithBackup();
  const desktop = await signedIn(server, user.email);
  await signInWindow(server.url).submit({ email: user.email });
  const added = (await rows()).filter((row) => !before.includes(row));
  expect(new Set(added.map((row) => row.split('(')[0])).size).toBe(8);

  expect((await user.call('DELETE', '/account')).status).toBe(204);
  expect(await desktop.get('/backups')).toMatchObject({ status: 401, error: 'accountDeleted' });
  expect(await rows()).toEqual(before);

  const again = await signedIn(server, user.email);
  expect(again.tokens.account.id).not.toBe(user.tokens.account.id);
  expect((await again.get('/backups')).projects).toEqual([]);
});
