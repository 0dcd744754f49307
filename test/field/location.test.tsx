import { act, screen } from '@testing-library/react-native';

import { readPlot } from '@/db/plots';
import { readTree } from '@/db/treeQueries';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { scriptedCamera, scriptedGps } from '../support/doubles/field';
import { fill, press, renderApp } from '../support/renderApp';

const FIX = { lat: 45.5, lon: 7.25, accuracyM: 6 };
const NEAR_FIX = { lat: expect.closeTo(45.5, 9), lon: expect.closeTo(7.25, 9), accuracyM: 6 };
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function report({ gps }, count, fix = FIX) {
  await screen.findByText('0 of 10 fixes');
  for (let i = 0; i < count; i++) await act(async () => gps.report(fix));
}

async function openPlot(values = {}, services = {}) {
  const builder = new ProjectBuilder();
  const plot = builder.plot(builder.unit(), values);
  const app = await renderApp(`/plot/${plot.id}`, { projects: [builder.data], services });
  return { ...app, stored: () => app.db.read((sql) => readPlot(sql, plot.id)) };
}

test('with no fix for 60 s the capture stops and says so', async () => {
  const { services, stored } = await openPlot();
  await press('Capture GPS');
  await report(services, 0);
  await wait(58_000);
  expect(services.gps.watchers.size).toBe(1);
  await wait(2000);
  expect(screen.getByText(/^No GPS fix in 60 seconds/)).toBeOnTheScreen();
  expect(services.gps.watchers.size).toBe(0);
  expect((await stored()).lat).toBeNull();
});

test('with some fixes after 60 s their average is offered', async () => {
  const { services, stored } = await openPlot();
  await press('Capture GPS');
  await report(services, 3);
  await wait(60_000);
  expect(screen.getByText(/^Only 3 fixes in 60 seconds/)).toBeOnTheScreen();
  expect((await stored()).lat).toBeNull();
  await press('Use 3 fixes');
  await screen.findByText('45.500000, 7.250000 · ± 6 m');
  expect(await stored()).toMatchObject(NEAR_FIX);
});

test('cancelling stops the receiver and stores nothing', async () => {
  const { services, stored } = await openPlot();
  await press('Capture GPS');
  await report(services, 9, { ...FIX, accuracyM: 16 });
  expect(screen.getByText('Accuracy is worse than 15 m.')).toBeOnTheScreen();
  await press('Cancel');
  expect(services.gps.watchers.size).toBe(0);
  expect((await stored()).lat).toBeNull();
});

test('a capture replaces a position only once confirmed, and says how far it moves', async () => {
  const { services, stored } = await openPlot({ lat: 45.6, lon: 7.25 });
  await press('Capture GPS');
  await report(services, 10);
  await screen.findByText('Accuracy ± 6 m · 11 km from the saved position');
  expect((await stored()).lat).toBe(45.6);
  await press('Use this position');
  await screen.findByText('45.500000, 7.250000 · ± 6 m');
  expect(await stored()).toMatchObject(NEAR_FIX);
});

test('a capture that cannot be stored stays in the fields', async () => {
  const { services, sqlite } = await openPlot();
  await press('Capture GPS');
  await screen.findByText('0 of 10 fixes');
  await sqlite.runScript(
    "create trigger no_room before update on plots begin select raise(abort, 'database or disk is full'); end",
  );
  await report(services, 10);
  await screen.findByDisplayValue('45.500000');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('typed coordinates claim no accuracy, and a pasted pair fills both fields', async () => {
  const { stored } = await openPlot(FIX);
  await press('Type coordinates');
  await fill('Latitude', '10.5, -20');
  await press('Use this position');
  await screen.findByText('10.500000, -20.000000');
  expect(await stored()).toMatchObject({ lat: 10.5, lon: -20, accuracyM: null });
});

test('denied location leads to the phone’s settings', async () => {
  const { services } = await openPlot({}, { gps: scriptedGps('denied') });
  await press('Capture GPS');
  await press('Open settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a census tree takes a position, and keeps it through further typing', async () => {
  const builder = new ProjectBuilder({ method: 'census' });
  const tree = builder.tree(builder.unit(), { dbhCm: 30 });
  const { db, services } = await renderApp(`/tree/${tree.id}`, { projects: [builder.data] });
  await press('Capture GPS');
  await report(services, 10);
  await screen.findByText('45.500000, 7.250000 · ± 6 m');
  await fill('DBH (cm)', '33');
  await press('Next tree');
  await screen.findByText('Tree 2');
  expect(await db.read((sql) => readTree(sql, tree.id))).toMatchObject({ ...NEAR_FIX, dbhCm: 33 });
});

test('a photo is stored at 2,048 px, and takes the plot’s position once the fix is stale', async () => {
  const { services } = await openPlot({ lat: 1, lon: 2 });
  await press('Take photo');
  await screen.findByText('No GPS fix · Plot’s position');
  await act(async () => services.gps.report(FIX));
  expect(screen.getByText('45.500000, 7.250000 · ± 6 m')).toBeOnTheScreen();
  await wait(60_000);
  await press('Take photo');
  await screen.findByRole('button', { name: /^Photo: 1\.000000\s2\.000000 Plot’s position/ });
  const [jpeg] = services.photoFiles.files.values();
  expect(Buffer.from(jpeg).toString()).toBe('shot at 2048');
});

test('a blocked camera disables photos, and Grant access opens the phone’s settings', async () => {
  const { services } = await openPlot({}, { camera: scriptedCamera('blocked', 'blocked') });
  await press('Grant access');
  await wait(0);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a camera that was refused once is asked for again', async () => {
  const { services } = await openPlot({}, { camera: scriptedCamera('denied', 'granted') });
  await press('Grant access');
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  expect(services.openSystemSettings).not.toHaveBeenCalled();
});
