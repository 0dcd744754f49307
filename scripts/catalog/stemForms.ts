import { greatest, least } from 'd3-array';

import type { CitationKey } from '@/core/citations';
import type { Origin } from '@/model/species';

import type { CsvRow } from '../readCsv';
import type { Family } from './families';
import { derived, published, type Sourced, type Sources } from './sources';
import { isGenus, type Taxonomy } from './taxonomy';

const MERCHANTABLE_ONLY = 'eq_spain_ifn3_volume';
/** Equations were read at 30 cm and 20 m. A species shorter than this at that DBH is far from it. */
const SHORTEST_USUAL_M = 17;

/** Equations are in order of preference. */
const CITED_AS = new Map<string | undefined, CitationKey>([
  ['eq_laasasenaho1982', 'laasasenaho1982'],
  ['eq_nsvb', 'nsvb'],
  ['eq_hansen2023', 'hansen2023'],
  ['eq_acacia_mangium', 'krisnawati2016'],
  ['eq_sharma2021', 'sharma2021'],
  [MERCHANTABLE_ONLY, 'ifn3'],
  ['stem_volumes:legacy', 'legacy'],
  ['stem_volumes:lmfor', 'lmfor'],
  ['stem_volumes:rucamanque', 'salas2002'],
  ['stem_volumes:pinaster', 'salas2005'],
  ['stem_profiles:legacy', 'legacy'],
  ['stem_profiles:tapereuca', 'morales2003'],
  ['stem_profiles:forestmangr_exfm7', 'forestmangr'],
]);
const PREFERENCE = [...CITED_AS.keys()];

/** This many measured stems count for more than an equation read at one size of tree. */
const MANY_STEMS = 30;

interface StemForm {
  formFactor?: Sourced;
  taper?: Sourced<[number, number, number]>;
}

/** Form factor and taper where an entry has over-bark figures of its own. Nothing is inherited. */
export function stemForms(
  sources: Sources,
  taxonomy: Taxonomy,
  familyOf: (entry: string) => Family,
): (entry: string) => StemForm {
  const tall = taxonomy.byEntry(
    sources.tallo.filter((row) => Number(row.median_height_dbh_25_35_m) >= SHORTEST_USUAL_M),
  );
  // Only in a tall conifer is the merchantable stem nearly the whole of it.
  const wholeStem = ({ source, scientific = '' }: CsvRow): boolean =>
    source !== MERCHANTABLE_ONLY || (tall.has(scientific) && familyOf(scientific).conifer);
  const usable = taxonomy.byEntry(
    sources.derivedForms
      .filter(
        ({ bark, suspect, source }) =>
          bark === 'outside' && suspect === 'no' && CITED_AS.has(source),
      )
      .filter(wholeStem),
  );
  const inPrint = taxonomy.byEntry(
    sources.publishedForms.filter((row) => row.volume_basis === 'total volume outside bark'),
  );

  return (entry) => {
    const rows = usable.get(entry);
    if (!rows) return { formFactor: publishedFactor(inPrint.get(entry)?.[0]) };

    const originOf = (row: CsvRow): Origin =>
      derived(
        isGenus(entry) ? 'genus' : 'species',
        [CITED_AS.get(row.source)!],
        Number(row.n_trees) || null,
      );
    const best =
      greatest(
        rows.filter((row) => Number(row.n_trees) >= MANY_STEMS),
        (row) => Number(row.n_trees),
      ) ?? least(rows, (row) => PREFERENCE.indexOf(row.source))!;
    const value = Number(best.form_factor);
    // The curve whose volume is nearest the form factor's, so that a tree's logs add up to its volume.
    const curve = least(
      rows.filter((row) => row.b1),
      (row) => Math.abs(Number(row.curve_form_factor) - value),
    );
    return {
      formFactor: { value, origin: originOf(best) },
      taper: curve && {
        value: [Number(curve.b1), Number(curve.b2), Number(curve.b3)],
        origin: originOf(curve),
      },
    };
  };
}

function publishedFactor(row: CsvRow | undefined): Sourced | undefined {
  if (!row) return undefined;
  if (!row.reference?.startsWith('Miranda')) throw new Error(`No citation for ${row.reference}`);
  const trees = Number(/(\d+) trees/.exec(row.note ?? '')?.[1]) || null;
  return { value: Number(row.form_factor), origin: published('species', ['miranda2015'], trees) };
}
