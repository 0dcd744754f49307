import { unsourced, type Species } from './species';

/** The numbers that each origin describes. */
const NUMBERS = {
  density: ['densityTm3'],
  bef: ['bef'],
  formFactor: ['formFactor'],
  taper: ['taperB1', 'taperB2', 'taperB3'],
} as const;

export type Coefficient = keyof typeof NUMBERS;
export const COEFFICIENTS = Object.keys(NUMBERS) as Coefficient[];
export type SpeciesValues = Pick<Species, (typeof NUMBERS)[Coefficient][number]>;

const NAMES = ['scientific', 'common', 'family', 'code'] as const;

const agree = (a: SpeciesValues, b: SpeciesValues, coefficient: Coefficient): boolean =>
  NUMBERS[coefficient].every((key) => a[key] === b[key]);

const overridesOf = ({ origins }: Species): Coefficient[] =>
  COEFFICIENTS.filter((coefficient) => origins[coefficient]?.level === 'project');

export const hasOverride = (species: Species): boolean => overridesOf(species).length > 0;

/** The species with typed values. Those that change lose their source; the others keep it. */
export function withValues(
  species: Species,
  values: Partial<SpeciesValues>,
  level: 'user' | 'project',
): Species {
  const next = { ...species, ...values, origins: { ...species.origins } };
  for (const coefficient of COEFFICIENTS) {
    if (!agree(species, next, coefficient)) next.origins[coefficient] = unsourced(level);
  }
  // A value emptied for one project is an override like any other, and keeps that mark.
  if (level === 'user' && next.formFactor === null) next.origins.formFactor = null;
  if (level === 'user' && next.taperB1 === null) next.origins.taper = null;
  return next;
}

/** `species` with these coefficients, and their origins, from another. */
function borrowing(species: Species, lender: Species, coefficients: Coefficient[]): Species {
  const next = { ...species, origins: { ...species.origins } };
  for (const coefficient of coefficients) {
    Object.assign(next.origins, { [coefficient]: lender.origins[coefficient] });
    for (const key of NUMBERS[coefficient]) Object.assign(next, { [key]: lender[key] });
  }
  return next;
}

/** What a project's copy becomes when it follows the catalog: the same, but for its overrides. */
export const following = (copy: Species, current: Species): Species =>
  borrowing(current, copy, overridesOf(copy));

/** A project's copy with the catalog's values in place of its overrides, and no other change. */
export const withoutOverrides = (copy: Species, current: Species): Species =>
  borrowing(copy, current, overridesOf(copy));

/** Whether following would change a project's copy. A built-in's names vary with the language. */
export function lagsBehind(copy: Species, current: Species): boolean {
  const next = following(copy, current);
  return (
    COEFFICIENTS.some((coefficient) => !agree(copy, next, coefficient)) ||
    (copy.kind === 'own' && NAMES.some((key) => copy[key] !== next[key]))
  );
}
