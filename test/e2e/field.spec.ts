import {
  answer,
  button,
  createProject,
  field,
  heading,
  startFirstPlot,
  tap,
  text,
} from '../../dev/browser/steps';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const countPhotoFiles = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
    return (await Array.fromAsync(folder.keys())).length;
  });

async function takePhoto(page) {
  await tap(page, 'Take photo');
  await page.locator('video').waitFor();
  await tap(page, 'Take photo');
  await button(page, /^Photo:/).waitFor();
}

test('acceptance 6: denied location gives a banner and the manual fields', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await createProject(page);
  await tap(page, 'Add plot');
  await tap(page, 'Capture GPS');
  await expect(text(page, /no permission to use your location/)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Latitude').fill('46° 38′ W');
  await field(page, 'Longitude').fill('-46,6333');
  await expect(text(page, /This looks like the longitude/)).toBeVisible();
  await field(page, 'Latitude').fill('23° 33′ 02.7″ S');
  await tap(page, 'Use this position');
  await expect(text(page, '-23.550750, -46.633300')).toBeVisible();

  await expect(button(page, 'Take photo')).toBeDisabled();
  await tap(page, 'Grant access');
  await expect(text(page, /The browser blocks the camera/)).toBeVisible();
  await answer(page, 'Close');
  await context.grantPermissions(['camera']);
  await tap(page, 'Grant access');
  await takePhoto(page);
  await expect(button(page, /^Photo:/)).toHaveText(/-23\.550750\s-46\.633300Plot’s position/);
});

test('acceptance 7: a tree’s photo lists its position and is on the map there', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera', 'geolocation']);
  await context.setGeolocation({ latitude: -3.1, longitude: -60.02, accuracy: 5 });
  await startFirstPlot(page);
  await field(page, /^DBH /).fill('30');
  await tap(page, 'Take photo');
  await expect(text(page, '-3.100000, -60.020000 · ± 5 m')).toBeVisible();
  await tap(page, 'Take photo');
  await button(page, /^Photo:/).waitFor();
  await expectAccessible(page);
  await tap(page, 'Done');
  await heading(page, 'Tree 1').waitFor();
  await expect(button(page, /^Photo:/)).toHaveText(/-3\.100000\s-60\.020000/);

  // The GPS still works after the camera. Ten fixes from -3.10100 to -3.10109 average to -3.101045.
  await tap(page, 'Back');
  for (let count = 1; count <= 10; count++) {
    await context.setGeolocation({
      latitude: -3.10099 - count * 1e-5,
      longitude: -60.02,
      accuracy: 18,
    });
    if (count === 1) await tap(page, 'Capture GPS');
    if (count < 10) await text(page, `${count} of 10 fixes`).waitFor();
  }
  await expect(text(page, '-3.101045, -60.020000 · ± 18 m')).toBeVisible();
  await expect(text(page, 'Accuracy is worse than 15 m.')).toBeVisible();

  await context.setGeolocation({ latitude: -3.1, longitude: -60.02, accuracy: 5 });
  await page.goto('/map');
  const photo = await button(page, /^Photo, /).boundingBox();
  const plot = await button(page, 'Plot P1, measured').boundingBox();
  expect(await page.getByRole('img', { name: 'My position' }).boundingBox()).toEqual(photo);
  expect(plot.x).toBe(photo.x);
  expect(plot.y).toBeGreaterThan(photo.y);

  await tap(page, /^Photo, /);
  await expect(page.getByRole('img', { name: 'Tree 1' })).toHaveJSProperty('naturalWidth', 640);
  await expectAccessible(page);
  await tap(page, 'Back');

  expect(await countPhotoFiles(page)).toBe(2);
  await tap(page, 'Plot P1, measured');
  await tap(page, 'Edit Plot P1');
  await tap(page, 'Delete plot');
  await answer(page, 'Delete');
  await heading(page, 'Test A').waitFor();
  await expect.poll(() => countPhotoFiles(page)).toBe(0);
});

test('a project’s photo with no fix has no position, and can be deleted', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await page.goto('/');
  await createProject(page);
  await takePhoto(page);
  await page.reload();
  await tap(page, 'Done');
  await heading(page, 'Test A').waitFor();
  await tap(page, 'Photo: No position');
  await tap(page, 'Delete photo');
  await answer(page, 'Delete');
  await heading(page, 'Test A').waitFor();
  await expect(button(page, /^Photo:/)).toHaveCount(0);
  await expect.poll(() => countPhotoFiles(page)).toBe(0);
});
