import type { Species } from '@/model/species';

export interface Citation {
  short: string;
  full: string;
  /** Null: the source has no data licence, so only single values are taken from it, and cited. */
  licence: string | null;
}

const cite = (short: string, full: string, licence: string | null = null): Citation => ({
  short,
  full,
  licence,
});

const CC0 = 'CC0 1.0';
const CC_BY = 'CC BY 4.0';
const US_GOVERNMENT = 'U.S. Government Work';

/** The catalog's sources, by what they give. Projects store these keys, so none may ever change. */
export const CITATIONS = {
  density: {
    gwdd2: cite(
      'GWDD v2',
      'Fischer, Chave, Zanne et al. 2026. Global Wood Density Database v.2. doi:10.5281/zenodo.18262736. Estimates prepared for the R package BIOMASS 3.0.2 (GPL-2).',
      CC_BY,
    ),
    gwdd1: cite(
      'GWDD v1',
      'Zanne, Lopez-Gonzalez, Coomes, Ilic, Jansen, Lewis, Miller, Swenson, Wiemann & Chave 2009. Global Wood Density Database. doi:10.5061/dryad.234. Chave et al. 2009, Ecology Letters 12: 351–366.',
      CC0,
    ),
    fia: cite(
      'USDA FIA',
      'USDA Forest Service. Forest Inventory and Analysis database, table REF_SPECIES.',
      US_GOVERNMENT,
    ),
  },
  bef: {
    baad: cite('BAAD', 'Falster et al. Biomass And Allometry Database.', CC0),
    enfor: cite(
      'ENFOR',
      'Ung, Lambert, Raulier, Guo & Bernier 2017. Natural Resources Canada. doi:10.23687/fbad665e-8ac9-4635-9f84-e4fd53a6253c.',
      'Open Government Licence – Canada',
    ),
    legacy: cite(
      'LegacyTreeData',
      'Radtke, Walker, Frank et al. LegacyTreeData. doi:10.7294/W4VD6WC6.',
      'CC BY',
    ),
    japan2008: cite(
      'Japan NIR 2008',
      'National Inventory Report of Japan 2008, p. 7-10, as given in the IPCC Emission Factor Database.',
    ),
    efdbChina: cite('IPCC EFDB', 'IPCC Emission Factor Database, records for China.'),
    korea2014: cite(
      'Son et al. 2014',
      'Son et al. 2014 and Yim et al. 2021. Korea Forest Research Institute.',
    ),
  },
  form: {
    nsvb: cite(
      'Westfall et al. 2024',
      'Westfall et al. 2024. A national-scale tree volume, biomass, and carbon modeling system for the United States. Gen. Tech. Rep. WO-104. doi:10.2737/WO-GTR-104.',
      US_GOVERNMENT,
    ),
    laasasenaho1982: cite(
      'Laasasenaho 1982',
      'Laasasenaho 1982. Communicationes Instituti Forestalis Fenniae 108.',
    ),
    lmfor: cite(
      'lmfor',
      'Finnish stem volumes of Laasasenaho 1982 and Korhonen & Maltamo 1990, in the R package lmfor.',
    ),
    hansen2023: cite(
      'Hansen et al. 2023',
      'Hansen, Rahlf, Astrup & Gobakken 2023. doi:10.1080/02827581.2023.2243821.',
    ),
    sharma2021: cite('Sharma 2021', 'Sharma 2021. Forests 12: 1270.'),
    krisnawati2016: cite('Krisnawati 2016', 'Krisnawati 2016. doi:10.20886/ijfr.2016.3.1.49-64.'),
    salas2002: cite('Salas 2002', 'Salas 2002. Bosque 23(2): 81–92.'),
    salas2005: cite('Salas et al. 2005', 'Salas, Nieto & Irisarri 2005. Quebracho 12: 11–22.'),
    morales2003: cite('Morales 2003', 'Morales 2003. Stem profiles in the R package biometrics.'),
    forestmangr: cite(
      'forestmangr',
      'Sollano Rabelo Braga. Stem profiles (exfm7) in the R package forestmangr.',
      'MIT',
    ),
    ifn3: cite(
      'IFN3',
      'Third Spanish National Forest Inventory. Volume equations in the R package IFNallometry.',
    ),
    miranda2015: cite(
      'Miranda et al. 2015',
      'Miranda, Junior & Gouveia 2015. Scientia Plena 11(3).',
    ),
  },
  names: {
    floraBrasil: cite(
      'Flora e Funga do Brasil',
      'Flora e Funga do Brasil, v393.401 and the 2017 edition. Jardim Botânico do Rio de Janeiro.',
      CC_BY,
    ),
    peruTimber: cite(
      'Vásquez & Rojas 2022',
      'Vásquez Martínez & Rojas Gonzáles 2022. doi:10.21704/rfp.v37i3.1956. In the R package perutimber.',
      'MIT',
    ),
    tallo: cite(
      'Tallo',
      'Jucker et al. 2022. Tallo. Global Change Biology 28: 5254–5268. doi:10.5281/zenodo.6637599.',
      CC_BY,
    ),
    col: cite('Catalogue of Life', 'Catalogue of Life, Extended Release 2026.', CC_BY),
    gbif: cite('GBIF', 'GBIF Backbone Taxonomy 2023. doi:10.15468/39omei.', CC_BY),
    wikidata: cite('Wikidata', 'Wikidata, vernacular names as compiled by Lifemap.', CC0),
    plants: cite(
      'USDA PLANTS',
      'USDA Natural Resources Conservation Service. PLANTS database.',
      US_GOVERNMENT,
    ),
    canadaNfi: cite('Canada NFI', 'Species list of Canada’s National Forest Inventory.'),
    chileList: cite(
      'Universidad de Chile',
      'Plant list of the Forest Biometrics and Modelling Lab, Universidad de Chile.',
    ),
  },
};

const ALL = { ...CITATIONS.density, ...CITATIONS.bef, ...CITATIONS.form, ...CITATIONS.names };
export type CitationKey = keyof typeof ALL;
const BY_KEY = new Map(Object.entries(ALL));

/** A key from a later catalog, met in a project file, stands for itself. */
export const citationOf = (key: string): Citation => BY_KEY.get(key) ?? cite(key, key);

/** The sources behind these species' values, each once. */
export function citationsFor(species: readonly Species[]): Citation[] {
  const origins = species.flatMap((one) => Object.values(one.origins));
  return [...new Set(origins.flatMap((origin) => origin?.sources ?? []))].map(citationOf);
}
