import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { Refusal } from '@/core/Refusal';
import { readProjectFile } from '@/workflows/projectFile/readProjectFile';

import { projectFileOf } from '../../dev/samples/projectFileOf';
import { holds } from '../support/properties';
import { fullProject } from './fullProject';
import { byIds, inEnglish, newDevice } from './support';

const { bundle, pictures } = fullProject();
const STRANGER = randomUUID();
let file, entries, device, before;

beforeAll(async () => {
  file = await projectFileOf(bundle, pictures);
  entries = unzipSync(file);
  device = await newDevice();
  await device.importFile(file);
  before = await device.contents();
});

const withRecords = (bytes) => zipSync({ ...entries, 'project.json': bytes });
const edited = (edit) => () => {
  const json = JSON.parse(strFromU8(entries['project.json']));
  edit(json);
  return withRecords(strToU8(JSON.stringify(json)));
};
const withEntry = (path) => () => zipSync({ ...entries, [path]: strToU8('x') });
const renamed = (rename) =>
  Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [rename(path), bytes]));
/** Overwrites a field of project.json's line in the zip's directory. */
const claiming = (offset, value) => () => {
  const bytes = Buffer.from(file);
  bytes.writeUInt32LE(value, bytes.readUInt32LE(bytes.length - 6) + offset);
  return bytes;
};
const [FLAGS, UNPACKED_SIZE] = [8, 24];

test.each([
  [
    'a newer format',
    () => withRecords(strToU8('{"formatVersion":2}')),
    /newer Stemtally \(format 2\)/,
  ],
  ['an empty file', () => '', /cut off/],
  ['half a file', () => file.subarray(0, file.length / 2), /cut off/],
  ['a spreadsheet', () => 'plot,dbh\n1,30\n', /not a Stemtally project file/],
  [
    'another zip',
    () => zipSync({ 'xl/workbook.xml': strToU8('<x/>') }),
    /not a Stemtally project file/,
  ],
  [
    'another program’s project.json',
    () => withRecords(strToU8('{"targets":[]}')),
    /not a Stemtally/,
  ],
  [
    'two projects',
    () => zipSync({ ...entries, ...renamed((path) => `b/${path}`) }),
    /more than one project/,
  ],
  ['a project file in a zip', () => zipSync({ 'North.stemtally': file }), /Unzip it/],
  ['Zip64', claiming(UNPACKED_SIZE, 0xffffffff), /unusual compression/],
  ['a password', claiming(FLAGS, 1), /password/],
  ['broken JSON', () => withRecords(entries['project.json'].subarray(0, 90)), /not valid JSON/],
  [
    'JSON saved as Latin-1',
    () => withRecords(Buffer.from(strFromU8(entries['project.json']), 'latin1')),
    /UTF-8/,
  ],
  [
    'endless nesting',
    () => withRecords(strToU8('['.repeat(1e5) + ']'.repeat(1e5))),
    /not a Stemtally/,
  ],
  [
    'a path that climbs',
    withEntry('photos/../../x.jpg'),
    /outside its folder: “photos\/..\/..\/x.jpg”/,
  ],
  ['a Windows path that climbs', withEntry('..\\x.jpg'), /outside its folder/],
  ['an absolute path', withEntry('/x.jpg'), /outside its folder/],
  ['a drive', withEntry('C:\\x.jpg'), /outside its folder/],
  ['too much JSON', claiming(UNPACKED_SIZE, 250_000_001), /limit of 250 MB/],
  ['more JSON than it admits to', claiming(UNPACKED_SIZE, 100), /damaged/],
  ['too many trees', edited((json) => (json.trees.id = Array(500_001).fill(0))), /500,000 trees/],
  ['too many photos', edited((json) => (json.photos = Array(50_001).fill(0))), /50,000 photos/],
  [
    'DBH 400',
    edited((json) => (json.trees.dbhCm[1] = 400)),
    /trees.dbhCm\[1\] is 400, and the most allowed is 300/,
  ],
  [
    'a tiny plot',
    edited((json) => (json.plots[1].sizeM2 = 49)),
    /plots\[1\].sizeM2 is 49, and the least allowed is 50/,
  ],
  [
    'a merchantable height above the tree',
    edited((json) => (json.trees.merchHeightM[0] = 21)),
    /is 21, and the most allowed is 20/,
  ],
  [
    'a number as text',
    edited((json) => (json.trees.dbhCm[0] = '30,5')),
    /trees.dbhCm\[0\] is “30,5”/,
  ],
  [
    'an unreadable time',
    edited((json) => (json.project.updatedAt = '2026-01-01T00:00:00+01')),
    /project.updatedAt/,
  ],
  ['half a position', edited((json) => (json.plots[0].lon = null)), /plots\[0\].lon/],
  ['a census with plots', edited((json) => (json.project.method = 'census')), /project.method/],
  ['a missing list', edited((json) => delete json.plots), /missing: plots\./],
  ['no units', edited((json) => (json.units = [])), /missing: units\./],
  ['a short column', edited((json) => json.trees.heightM.pop()), /missing: trees.heightM\[2\]/],
  [
    'a repeated id',
    edited((json) => (json.trees.id[2] = json.trees.id[1])),
    /twice: trees.id\[2\]/,
  ],
  [
    'a repeated taper height',
    edited((json) => (json.taperPoints[1].heightM = 0.3)),
    /twice: taperPoints\[1\].heightM/,
  ],
  [
    'a plot in no unit',
    edited((json) => (json.plots[1].unitId = STRANGER)),
    /broken: plots\[1\].unitId/,
  ],
  [
    'a tree in no plot',
    edited((json) => (json.trees.plotId[0] = null)),
    /broken: trees.plotId\[0\]/,
  ],
  [
    'a tree in another unit’s plot',
    edited((json) => (json.trees.plotId[0] = json.plots[1].id)),
    /broken: trees.plotId\[0\]/,
  ],
  [
    'an unlisted species',
    edited((json) => (json.trees.speciesId[1] = 'oak')),
    /broken: trees.speciesId\[1\] is “oak”/,
  ],
  [
    'taper of no tree',
    edited((json) => (json.taperPoints[3].treeId = STRANGER)),
    /broken: taperPoints\[3\].treeId/,
  ],
  [
    'a photo of nothing',
    edited((json) => (json.photos[0].ownerId = STRANGER)),
    /broken: photos\[0\].ownerId/,
  ],
  [
    'units larger than the project',
    edited((json) => (json.units[0].areaHa = 11)),
    /areas do not add up.*11\sha/,
  ],
  [
    'another project’s ids',
    edited((json) => (json.project.id = json.photos[0].ownerId = STRANGER)),
    /another project on this device, “Talhão São João”/,
  ],
])('%s is refused with its cause, and changes nothing', async (_what, make, cause) => {
  expect(await device.importFile(make()).catch(inEnglish)).toMatch(cause);
  expect(await device.contents()).toEqual(before);
});

test('a file past 2 GB is refused unread', async () => {
  const read = jest.fn();
  expect(await readProjectFile({ size: 2 ** 31 + 1, read }).catch(inEnglish)).toMatch(/2 GB/);
  expect(read).not.toHaveBeenCalled();
});

test('a project past the limits is not written into a file that could not be opened', async () => {
  const trees = Array(500_001).fill(bundle.trees[0]);
  expect(await projectFileOf({ ...bundle, trees }).catch(inEnglish)).toMatch(/500,000 trees/);
});

async function expectWhole(other) {
  expect(byIds(await other.read(bundle.project.id))).toEqual(byIds(bundle));
  expect(await other.pictures(bundle.project.id)).toEqual(pictures);
}

test('a file cut off or changed at any byte is refused, or loses nothing', async () => {
  const other = await newDevice();
  await other.importFile(file);
  const damage = fc.tuple(fc.nat(file.length - 1), fc.nat(255), fc.nat(9));
  await holds(
    fc.asyncProperty(damage, async ([at, flip, dice]) => {
      const bytes = Buffer.from(file);
      bytes[at] ^= flip;
      await other
        .importFile(dice === 0 ? bytes.subarray(0, at) : bytes)
        .catch((error) => expect(error).toBeInstanceOf(Refusal));
      await expectWhole(other);
    }),
  );
});

test.each([
  ['deflated throughout', () => zipSync(entries, { level: 9 })],
  [
    'stored, with the photos first',
    () => zipSync(Object.fromEntries(Object.entries(entries).reverse()), { level: 0 }),
  ],
  [
    'inside a folder, on a Mac',
    () =>
      zipSync({
        ...renamed((path) => `São João/${path}`),
        '__MACOSX/São João/._project.json': strToU8('x'),
        'São João/.DS_Store': strToU8('x'),
      }),
  ],
  ['with backslashes', () => zipSync(renamed((path) => path.replace('/', '\\')))],
  [
    'after a Windows editor indented the JSON',
    () => {
      const indented = JSON.stringify(JSON.parse(strFromU8(entries['project.json'])), null, 2);
      return withRecords(strToU8(`\ufeff${indented.replaceAll('\n', '\r\n')}`));
    },
  ],
])('a file zipped again %s reads the same', async (_how, make) => {
  const other = await newDevice();
  await other.importFile(make());
  await expectWhole(other);
});
