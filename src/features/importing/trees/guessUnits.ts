import type { UnitSystem } from '@/core/numbers/units';
import { USUAL_SLENDERNESS } from '@/forestry/tree';
import { LIMITS, within } from '@/model/limits';

import type { Column } from '../tables/Column';
import { CONVERSIONS, type Conversions, type FileUnit } from '../tables/fileUnits';

interface UnitGuess {
  guess: FileUnit;
  doubtful: boolean;
}

/** No stand's middle tree is thicker, in centimetres, and few are over the second figure. */
const THICKEST_MEDIAN = 130;
const THICK_MEDIAN = 60;
/** In metres, for all but a stand's tallest trees. */
const TALLEST = 65;
const TALLEST_IN_FEET = 200;
/** Heights below this many feet are more likely counts of logs. */
const MOST_LOGS = 7;
/** Metres per centimetre. Even merchantable boles are more slender than this. */
const SQUATTEST = 0.12;

/** Whether the unit that the file states puts its middle value within the limits. */
function statedGuess(
  column: Column,
  conversions: Conversions,
  fits: (stored: number) => boolean,
): UnitGuess | undefined {
  const guess = column.statedUnit;
  const convert = guess && conversions[guess];
  return convert && { guess, doubtful: column.isNumeric && !fits(convert(column.quantile(0.5))) };
}

interface SizeClues {
  isGirth: boolean;
  heights: Column | undefined;
  /** What the file's other headers point to, or else the user's setting. */
  system: UnitSystem;
}

/** Centimetres are taken without asking only where nothing else is likely. */
export function guessSizeUnit(sizes: Column, { isGirth, heights, system }: SizeClues): UnitGuess {
  const perDiameter = isGirth ? Math.PI : 1;
  const fits = (cm: number): boolean => within(cm / perDiameter, LIMITS.dbhCm);
  const stated = statedGuess(sizes, CONVERSIONS.diameter, fits);
  if (stated) return stated;

  const median = sizes.quantile(0.5) / perDiameter;
  const heightUnit = heights?.statedUnit;
  /** As written, whatever the units. NaN without heights. */
  const slenderness = (heights?.quantile(0.5) ?? NaN) / median;
  const tooThick = sizes.numbers.filter((size) => size / perDiameter > LIMITS.dbhCm.max).length;
  const manyTooThick = tooThick > 2 && tooThick > sizes.numbers.length / 40;

  if (median < LIMITS.dbhCm.min) return { guess: 'm', doubtful: true };
  if (median > THICKEST_MEDIAN || manyTooThick) return { guess: 'mm', doubtful: true };
  if (heightUnit === 'ft') return { guess: 'in', doubtful: false };
  if (median > THICK_MEDIAN) {
    return { guess: slenderness < SQUATTEST ? 'mm' : 'cm', doubtful: !(slenderness > 0.2) };
  }
  const inEnglish = !/^(dap|cap|pap|dn|diametro|circunf|perimetro)/.test(sizes.header.phrase);
  if (heightUnit || !inEnglish) return { guess: 'cm', doubtful: false };
  if (slenderness > USUAL_SLENDERNESS.max && heights!.quantile(0.95) <= TALLEST_IN_FEET) {
    return { guess: 'in', doubtful: true };
  }
  return { guess: system === 'us' ? 'in' : 'cm', doubtful: system === 'us' || !heights };
}

export function guessHeightUnit(heights: Column, sizeUnit: FileUnit | undefined): UnitGuess {
  const stated = statedGuess(heights, CONVERSIONS.height, (m) => within(m, LIMITS.merchHeightM));
  if (stated) return stated;
  if (sizeUnit === 'in') return { guess: 'ft', doubtful: heights.quantile(0.5) < MOST_LOGS };

  const tall = heights.quantile(heights.numbers.length < 20 ? 0.5 : 0.9);
  if (tall > 10 * TALLEST) return { guess: 'cm', doubtful: true };
  return { guess: tall > TALLEST ? 'dm' : 'm', doubtful: tall > (2 / 3) * TALLEST };
}
