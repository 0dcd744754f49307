import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { noisePicture, photographed } from '../../dev/samples/photographed';
import { packed, serverForTests, signedIn } from '../support/serverCalls';

const server = serverForTests({ QUOTA_MB: '1' });
const renamed = (bundle, name) => ({ ...bundle, project: { ...bundle.project, name } });
const namesOf = ({ versions }) => versions.map(({ name }) => name);

async function uploadRun(user, bundle, base, count) {
  let last = { version: base };
  for (let i = 1; i <= count; i++) {
    last = await user.upload(renamed(bundle, `v${i}`), { base: last.version });
  }
  return last;
}

test('a bundle and its photos come back byte for byte, and the list describes them', async () => {
  const user = await signedIn(server);
  const name = `Talhão 7'); drop table versions; --`;
  const { bundle, pictures } = photographed(name, 30, [noisePicture(), noisePicture()]);
  const [sent, unsent] = pictures.keys();
  const { version } = await user.upload(bundle);
  const put = await user.call('PUT', `/photos/${sent}`, pictures.get(sent));

  expect((await user.get(`/backup/${bundle.project.id}`)).bytes).toEqual(packed(bundle));
  expect((await user.get(put.remotePath)).bytes).toEqual(pictures.get(sent));
  expect((await user.get(`/photos/${unsent}`)).status).toBe(404);
  const sizeBytes = packed(bundle).length;
  expect(await user.get('/backups')).toMatchObject({
    usedBytes: sizeBytes + 2000,
    quotaBytes: 1_000_000,
    projects: [
      {
        versions: [{ id: version, name, treeCount: 30, photoCount: 2, sizeBytes }],
        missingPhotoIds: [unsent],
      },
    ],
  });
});

test('an upload that is not based on the latest gets 412, and a retried one does not', async () => {
  const user = await signedIn(server);
  const { bundle } = photographed('first', 5);
  const first = await user.upload(bundle);
  const lead = await user.upload(renamed(bundle, 'lead'), { base: first.version });

  for (const lineage of [{}, { base: first.version }, { over: first.version }]) {
    expect(await user.upload(renamed(bundle, 'cruiser'), lineage)).toMatchObject({
      status: 412,
      latest: { id: lead.version, name: 'lead' },
    });
  }
  const retried = await user.upload(bundle, { version: first.version });
  expect([retried.status, namesOf(retried)]).toEqual([200, ['lead', 'first']]);
});

test('of devices that upload on one base at once, to two processes, one wins', async () => {
  const user = await signedIn(server);
  const elsewhere = await signedIn({ ...server, url: (await server.addProcess()).url }, user.email);
  const { bundle } = photographed('A', 5);
  const { version: base } = await user.upload(bundle);
  const devices = [user, elsewhere, user, elsewhere];
  const replies = await Promise.all(devices.map((one) => one.upload(bundle, { base })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 412, 412, 412]);
});

test('ten versions are kept, and one that was passed over stays with its photo', async () => {
  const user = await signedIn(server);
  const { bundle, pictures } = photographed('first', 5, [noisePicture(), noisePicture()]);
  const [dropped, kept] = bundle.photos;
  const first = await user.upload(bundle);
  for (const [id, jpeg] of pictures) await user.call('PUT', `/photos/${id}`, jpeg);
  await server.sql(`update photos set uploaded_at = now() - interval '2 days'`);

  const leads = { ...renamed(bundle, 'lead'), photos: [kept] };
  const lead = await user.upload(leads, { base: first.version });
  const bare = { ...bundle, photos: [] };
  const onTop = await user.upload(bare, { base: first.version, over: lead.version });
  const last = await uploadRun(user, bare, onTop.version, 12);

  expect(namesOf(last).join(' ')).toBe('v12 v11 v10 v9 v8 v7 v6 v5 v4 v3 lead');
  const fetchVersion = ({ version }) => user.get(`/backup/${bundle.project.id}?version=${version}`);
  expect((await fetchVersion(lead)).bytes).toEqual(packed(leads));
  expect((await fetchVersion(first)).status).toBe(404);
  expect((await user.get(`/photos/${kept.id}`)).status).toBe(200);
  expect((await user.get(`/photos/${dropped.id}`)).status).toBe(404);
});

test('a bad bundle is refused with its cause, and changes nothing', async () => {
  const user = await signedIn(server);
  const { bundle } = photographed('A', 5);
  const { version: base } = await user.upload(bundle);
  const withTree = (changes) => packed({ ...bundle, trees: [{ ...bundle.trees[0], ...changes }] });
  const spaces = gzipSync(Buffer.alloc(1_000_000, ' '));

  for (const [body, status, message] of [
    [Buffer.alloc(0), 400, 'gzip'],
    [packed(bundle).subarray(0, 200), 400, 'gzip'],
    [gzipSync('{"formatVersion": 1, '), 400, 'notJson'],
    [gzipSync('{"formatVersion": 2}'), 409, 'formats up to 1'],
    [withTree({ dbhCm: 400 }), 400, 'trees.dbhCm[0]'],
    [withTree({ unitId: randomUUID() }), 400, 'brokenReference'],
    [packed(photographed('B', 5).bundle), 400, 'another project'],
    [Buffer.concat(Array(251).fill(spaces)), 413, 'unpacks to at most'],
    [gzipSync('['.repeat(1_000_001)), 413, 'too many values'],
    [Buffer.alloc(64_000_001), 413, '64000000 bytes'],
  ]) {
    const reply = await user.upload(bundle, { base }, body);
    expect([reply.status, reply.message]).toEqual([status, expect.stringContaining(message)]);
  }
  expect((await user.upload(bundle, { version: 'latest' })).message).toContain('version');
  expect((await user.get('/backup/12')).status).toBe(400);
  expect((await user.get('/backups')).projects.map(namesOf)).toEqual([['A']]);
});

test('a photo must be a JPEG, may be sent twice, and cannot be overwritten', async () => {
  const user = await signedIn(server);
  const path = `/photos/${randomUUID()}`;
  const jpeg = noisePicture();
  const statuses = [];
  for (const body of ['<html>', jpeg, jpeg, noisePicture()]) {
    statuses.push((await user.call('PUT', path, body)).status);
  }
  expect(statuses).toEqual([400, 200, 200, 412]);
  expect((await user.get(path)).bytes).toEqual(jpeg);
});

test('the quota holds for uploads that arrive together, and for bundles', async () => {
  const user = await signedIn(server);
  const put = (bytes) => user.call('PUT', `/photos/${randomUUID()}`, noisePicture(bytes));
  const replies = await Promise.all([1, 2, 3, 4].map(() => put(500_000)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 507, 507]);
  expect((await user.upload(photographed('A', 5).bundle)).error).toBe('quota');
  expect(await user.get('/backups')).toMatchObject({ usedBytes: 1_000_000, projects: [] });
});
