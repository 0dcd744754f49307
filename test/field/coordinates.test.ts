import fc from 'fast-check';

import {
  parseCoordinate,
  readCoordinate,
  splitCoordinates,
  writeAccuracy,
  writePosition,
} from '@/core/geo/coordinates';
import { averageFixes, isPoor } from '@/core/geo/fixes';
import { createLocale } from '@/core/i18n/locale';
import { LIMITS } from '@/model/limits';

import { between, holds } from '../support/properties';

describe('typed coordinates', () => {
  // 23° 33′ 02.7″ is 23 + 0.55 + 0.00075.
  test.each([
    '-23.55075',
    '-23,55075',
    ' −23.55075° ',
    '23.55075 S',
    's23,55075',
    '-23.55075 S',
    '23°33\'02.7"S',
    '23º 33’ 02,7” Sul',
    "23° 33' 2.7'' sur",
    'S 23 33 02.7',
    '-23:33:02.7',
    '23° 33.045′ S',
  ])('%s is latitude -23.55075', (text) => {
    expect(parseCoordinate(text, 'lat').value).toBeCloseTo(-23.55075, 10);
  });

  test.each([
    ['46 30 W', -46.5],
    ['46°30′ O', -46.5],
    ['46,5 L', 46.5],
    ['046.500 E', 46.5],
    ['-0° 30′', -0.5],
    ['-0', 0],
    ['180', 180],
  ])('%s is longitude %d', (text, value) => {
    expect(parseCoordinate(text, 'lon')).toEqual({ value });
  });

  test.each([
    ['46.5 W', 'otherAxis', /looks like the longitude/],
    ['-23.5 N', 'twoSides', /different hemispheres/],
    ['23 60', 'sixty', /below 60/],
    ['23 10 60.5', 'sixty', /below 60/],
    ['90 0 1', 'outOfRange', /-90 to 90/],
    ['7394500', 'outOfRange', /UTM/],
    ['23.5 30', 'unreadable', /Write it as/],
    ['23.550.520', 'unreadable', /Write it as/],
    ['N 23 S', 'unreadable', /Write it as/],
    ['1e1', 'unreadable', /Write it as/],
    ['1'.repeat(100_000), 'unreadable', /Write it as/],
  ])('case %# is refused as a latitude, with its cause', (text, problem, message) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ problem });
    expect(readCoordinate(text, 'lat', createLocale('en', 'metric')).error).toMatch(message);
  });

  test.each([
    ['(-23.55, -46.63)', { lat: '-23.55', lon: '-46.63' }],
    ['-23,55 -46,63', { lat: '-23,55', lon: '-46,63' }],
    ['23°33\'02"S 46°38\'00"W', { lat: '23°33\'02"S', lon: '46°38\'00"W' }],
    ['23,55', null],
    ['23 33 02', null],
    ['23 33 46 38', null],
  ])('a pasted %s is split only if it is plainly a pair', (text, pair) => {
    expect(splitCoordinates(text)).toEqual(pair);
  });

  test.each(['en', 'es', 'pt'])('a position written in %s reads back', (language) => {
    const { format } = createLocale(language, 'metric');
    holds(
      fc.property(between(LIMITS.lat), between(LIMITS.lon), (lat, lon) => {
        const halves = splitCoordinates(writePosition({ lat, lon }, format));
        expect(parseCoordinate(halves.lat, 'lat').value).toBeCloseTo(lat, 5.9);
        expect(parseCoordinate(halves.lon, 'lon').value).toBeCloseTo(lon, 5.9);
      }),
    );
  });

  test('accuracy is written in the chosen units', () => {
    expect(writeAccuracy(3.048, createLocale('en', 'us').format)).toBe('±\u00a010\u00a0ft');
  });
});

describe('averaging fixes', () => {
  const fix = (lat, lon, accuracyM) => ({ lat, lon, accuracyM });

  test('ten fixes are no more accurate than the receiver says of one', () => {
    const average = averageFixes(Array.from({ length: 10 }, (_, i) => fix(45 + i * 1e-6, 7, 8)));
    expect(average.lat).toBeCloseTo(45.0000045, 9);
    expect(average.lon).toBeCloseTo(7, 9);
    expect(average.accuracyM).toBe(8);
  });

  test('fixes that scatter widely report their scatter', () => {
    // 0.0002° of latitude is 22.2 m.
    const average = averageFixes([fix(0.0002, 10, 3), fix(-0.0002, 10, 3)]);
    expect(average.accuracyM).toBeCloseTo(22.2, 0);
    expect(isPoor(average)).toBe(true);
  });

  test('a fix from a distant mast does not drag the average', () => {
    const average = averageFixes([fix(45.01, 7, 1400), fix(45, 7, 4), fix(45, 7, 14)]);
    expect(average.lat).toBeCloseTo(45, 9);
    expect(average.accuracyM).toBe(9);
  });

  test('fixes on both sides of the date line stay there', () => {
    const average = averageFixes([fix(-16.8, 179.99999, 5), fix(-16.8, -179.99997, 5)]);
    expect(average.lon).toBeCloseTo(-179.99999, 8);
  });

  test('no fixes give no position, and only more than 15 m is poor', () => {
    expect(averageFixes([])).toBeNull();
    expect([15, 15.1, null].map((accuracyM) => isPoor({ accuracyM }))).toEqual([
      false,
      true,
      false,
    ]);
  });
});
