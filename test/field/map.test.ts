import fc from 'fast-check';

import { fromScreen, metresPerPixel, toScreen } from '@/core/geo/mercator';
import { scaleBar } from '@/core/geo/scale';
import { createLocale } from '@/core/i18n/locale';
import { listMapFeatures } from '@/db/mapFeatures';
import { featureName, pinName } from '@/features/map/featureNames';
import { clusterFeatures } from '@/features/map/pins';
import { dragged, fitView, zoomed } from '@/features/map/zoom';

import { databaseWith } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { between, holds } from '../support/properties';

const PHONE = { width: 360, height: 440 };
const english = createLocale('en', 'metric');

test('the map has what is located in one project, and tells measured plots from planned', async () => {
  const [builder, other] = [new ProjectBuilder(), new ProjectBuilder()];
  const unit = builder.unit();
  const here = { lat: -3.123456, lon: -60.654321 };
  builder.tree(builder.plot(unit, here), { dbhCm: 30, number: 12, stem: 10, ...here });
  builder.plot(unit, { ...here, isEmpty: true });
  builder.tree(builder.plot(unit, { lat: 0, lon: 0 }));
  builder.plot(unit);
  other.plot(other.unit(), here);
  const db = await databaseWith([builder.data, other.data]);
  const features = await db.read((sql) => listMapFeatures(sql, builder.data.project.id));
  expect(features.map((feature) => featureName(feature, english))).toEqual([
    'Plot P1, measured',
    'Plot P2, measured',
    'Plot P3, planned',
    'Tree 12, stem 10',
  ]);
  expect(features[0]).toMatchObject(here);
});

test('a fitted map has every feature in view, in exactly one pin', () => {
  const feature = fc.record({
    kind: fc.constantFrom('tree', 'photo', 'plannedPlot'),
    north: between({ min: -1, max: 1 }),
    east: between({ min: -1, max: 1 }),
  });
  const forest = fc.array(feature, { minLength: 1, maxLength: 200, size: 'max' });
  holds(
    fc.property(
      between({ min: -70, max: 70 }),
      between({ min: -170, max: 170 }),
      between({ min: 0, max: 2 }),
      forest,
      (lat, lon, reach, all) => {
        const features = all.map(({ kind, north, east }, id) => ({
          id,
          kind,
          lat: lat + north * reach,
          lon: lon + east * reach,
        }));
        const viewport = { ...fitView(features, PHONE, 18), ...PHONE };
        const pins = clusterFeatures(features)(viewport);
        const outside = features
          .map((place) => toScreen(place, viewport))
          .filter(({ x, y }) => !(x > 0 && x < 360 && y > 0 && y < 440));
        expect(outside).toEqual([]);
        expect(pins.flatMap((pin) => pin.members()).sort((a, b) => a.id - b.id)).toEqual(features);
        for (const { places, photos, members } of pins) {
          expect(photos).toBe(members().filter(({ kind }) => kind === 'photo').length);
          expect(places + photos).toBe(members().length);
        }
      },
    ),
  );
});

test('a plot among its photos still shows as that plot, where it is', () => {
  const plot = { id: 'p', kind: 'plannedPlot', label: 'P1', lat: 10, lon: 20 };
  const photos = ['a', 'b'].map((id) => ({ id, kind: 'photo', lat: 10.00005, lon: 20 }));
  const pins = clusterFeatures([...photos, plot])({ lat: 10, lon: 20, zoom: 17, ...PHONE });
  expect(pins).toMatchObject([{ lat: 10, lon: 20 }]);
  expect(pinName(pins[0], english)).toBe('Plot P1, planned, 2 photos');
});

test('the ground stays under the fingers in a drag and in a pinch', () => {
  const finger = fc.record({ x: between({ min: 0, max: 360 }), y: between({ min: 0, max: 440 }) });
  holds(
    fc.property(
      between({ min: -70, max: 70 }),
      between({ min: 8, max: 20 }),
      finger,
      between({ min: -3, max: 3 }),
      (lat, zoom, at, steps) => {
        const viewport = { lat, lon: 30, zoom, ...PHONE };
        const moved = dragged(zoomed(viewport, steps, at), { x: 40, y: -25 });
        const { x, y } = toScreen(fromScreen(at, viewport), moved);
        expect(Math.hypot(x - at.x - 40, y - at.y + 25)).toBeLessThan(0.01);
      },
    ),
  );
});

test('the scale is a round distance of the right length', () => {
  // 40,075,017 m round the equator over 256 × 2¹⁶ px is 2.3887 m, and half that at 60°.
  const viewpoint = { lat: 60, lon: 0, zoom: 16 };
  expect(metresPerPixel(viewpoint)).toBeCloseTo(1.1943, 4);
  const bar = (zoom, system) =>
    scaleBar({ ...viewpoint, zoom }, 120, createLocale('en', system).format);
  expect(bar(16, 'metric')).toEqual({ label: '100\u00a0m', px: expect.closeTo(83.73, 1) });
  expect(bar(16, 'us')).toEqual({ label: '200\u00a0ft', px: expect.closeTo(51.04, 1) });
  expect(bar(12, 'metric').label).toBe('2\u00a0km');
  expect(bar(12, 'us').label).toBe('1\u00a0mi');
});
