import type { Position } from '@/model/fields';
import { LIMITS, within } from '@/model/limits';

import type { Locale } from '../i18n/locale';
import type { Format } from '../numbers/format';
import type { Reading } from '../numbers/readNumber';

export type Axis = 'lat' | 'lon';
export type LatLon = Pick<Position, Axis>;
type Problem = 'unreadable' | 'otherAxis' | 'twoSides' | 'sixty' | 'outOfRange';

/** A millionth of a degree is about 0.1 m. */
const DEGREE_DIGITS = 6;
const LONGEST_TEXT = 60;

/** In English, Spanish and Portuguese: O is oeste, L is leste. */
const HEMISPHERES = [
  { axis: 'lat', sign: 1, names: ['n', 'north', 'norte'] },
  { axis: 'lat', sign: -1, names: ['s', 'south', 'sur', 'sul'] },
  { axis: 'lon', sign: 1, names: ['e', 'l', 'east', 'este', 'leste'] },
  { axis: 'lon', sign: -1, names: ['w', 'o', 'west', 'oeste'] },
];

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const DEGREES = String.raw`(\d+)(?: ?[°:] ?| )`;
const ANGLES = [
  `${NUMBER} ?°?`,
  `${DEGREES}${NUMBER} ?'?`,
  String.raw`${DEGREES}(\d+)(?: ?[':] ?| )${NUMBER} ?"?`,
].map((pattern) => new RegExp(`^${pattern}$`));
const PARTS = /^([a-z]*) ?([+-]?) ?([^a-z]+?) ?([a-z]*)$/;

/** Keyboards and spreadsheets each have their own signs for minus, degrees, minutes and seconds. */
const plain = (text: string): string =>
  text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"');

/** Reads decimal degrees (point or comma), or degrees, minutes and seconds, signed or with a hemisphere. */
export function parseCoordinate(
  text: string,
  axis: Axis,
): { value: number; problem?: never } | { value?: never; problem: Problem } {
  const written = plain(text);
  const parts = written.length <= LONGEST_TEXT ? PARTS.exec(written) : null;
  const [, before = '', sign = '', angle = '', after = ''] = parts ?? [];
  const numbers = ANGLES.map((pattern) => pattern.exec(angle)).find(Boolean);
  const name = before || after;
  const hemisphere = HEMISPHERES.find(({ names }) => names.includes(name));
  if (!numbers || (before && after) || (name && !hemisphere)) return { problem: 'unreadable' };
  if (hemisphere && hemisphere.axis !== axis) return { problem: 'otherAxis' };

  const typedSign = sign === '-' ? -1 : 1;
  if (hemisphere && sign && hemisphere.sign !== typedSign) return { problem: 'twoSides' };
  const [degrees = 0, minutes = 0, seconds = 0] = numbers
    .slice(1)
    .map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return { problem: 'sixty' };

  const size = degrees + minutes / 60 + seconds / 3600;
  const value = size && size * (hemisphere?.sign ?? typedSign);
  return within(value, LIMITS[axis]) ? { value } : { problem: 'outOfRange' };
}

/** `parseCoordinate`, with its problem put into words. */
export function readCoordinate(text: string, axis: Axis, { t }: Locale): Reading<number> {
  if (text.trim() === '') return { error: t.common.needsText };
  const { value, problem } = parseCoordinate(text, axis);
  if (problem === undefined) return { value };
  const words = t.location.problems[problem];
  return { error: typeof words === 'string' ? words : words[axis] };
}

/** The two halves of "-23.55, -46.63", as map apps copy it. Null unless it splits in just one way. */
export function splitCoordinates(text: string): Record<Axis, string> | null {
  if (text.length > 2 * LONGEST_TEXT) return null;
  if (parseCoordinate(text, 'lat').problem !== 'unreadable') return null;
  const pair = text.replace(/[()]/g, '').trim();
  const splits = [...pair.matchAll(/\s*[,;/]\s*|\s+/g)]
    .map(({ index, 0: gap }) => ({
      lat: pair.slice(0, index),
      lon: pair.slice(index + gap.length),
    }))
    .filter(
      ({ lat, lon }) =>
        !parseCoordinate(lat, 'lat').problem && !parseCoordinate(lon, 'lon').problem,
    );
  return splits.length === 1 ? splits[0]! : null;
}

/** Signed decimal degrees: "-23.550520". */
export const writeCoordinate = (degrees: number, format: Format): string =>
  format.number(degrees, DEGREE_DIGITS);

/** "-23.550520, -46.633308", with a semicolon where the comma is the decimal mark. */
export const writePosition = ({ lat, lon }: LatLon, format: Format): string =>
  [writeCoordinate(lat, format), writeCoordinate(lon, format)].join(
    format.decimalMark === ',' ? '; ' : ', ',
  );

/** "± 4.2 m". */
export const writeAccuracy = (accuracyM: number, format: Format): string =>
  `±\u00a0${format.brief('length', accuracyM, 1)}`;

/** A record's position, or null if it has none. */
export const positionOf = ({
  lat,
  lon,
  accuracyM,
}: Record<keyof Position, number | null>): Position | null =>
  lat === null || lon === null ? null : { lat, lon, accuracyM };
