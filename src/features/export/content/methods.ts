import { citationsFor, type Citation } from '@/core/citations';
import { STUMP_HEIGHT_M } from '@/forestry/taper/bucking';
import { BREAST_HEIGHT_M } from '@/forestry/tree';

import { captioned, formula, heading, paragraph, present, type Block } from './blocks';
import { heightMethod } from './heightMethod';
import { confidenceOf } from './overview';
import { hasProducts, productRuleTable } from './products';
import type { Source } from './source';

/** What the formulas need in each system: diameter to length, plot size to area, density to mass. */
export const CONVERSIONS = {
  metric: { diameter: 100, plotArea: 10_000, density: 1 },
  us: { diameter: 12, plotArea: 1, density: 2000 },
} as const;

function design({ t, format, project, sampled }: Source): Block[] {
  const words = t.report.methods;
  const byGirth = project.stemMeasure === 'girth';
  return present<Block>(
    heading(words.design),
    paragraph(words.designs[project.method]),
    sampled && formula(`${t.workbook.expansion} = ${CONVERSIONS[format.system].plotArea} / p`),
    paragraph(byGirth ? `${words.stems} ${words.girth}` : words.stems),
    byGirth && formula(`${t.terms.dbh} = ${t.terms.girth} / π`),
  );
}

function stock({ t, format, project }: Source): Block[] {
  const words = t.report.methods;
  const { diameter, density } = CONVERSIONS[format.system];
  const fixed = project.fixedFormFactor || project.heightKind === 'merchantable';
  const form = (fixed ? words.fixedForm : words.speciesForm)(
    format.editable('ratio', project.formFactor),
  );
  return [
    heading(words.volume),
    paragraph(`${words.volumes[project.heightKind]} ${form}`),
    formula(`g = π/4 · (${t.terms.dbh}/${diameter})²`),
    formula('v = g · H · f'),
    heading(t.report.sections.carbon),
    paragraph(words.carbon),
    formula(`B = v · ρ · ${t.workbook.bef}${density === 1 ? '' : ` / ${density}`}`),
    formula(`C = B · ${format.editable('ratio', project.carbonFraction)}`),
    formula('CO₂e = C · 44/12'),
  ];
}

function estimators(source: Source): Block[] {
  const { t } = source;
  const words = t.report.methods;
  const { se, df, mean } = t.workbook;
  return [
    heading(words.estimates),
    paragraph(words.unitMean),
    formula('e = s / √n · √(1 − Σ p / A)'),
    paragraph(`${words.stratified} ${t.results.errorNote(confidenceOf(source))}`),
    formula(`${mean} = Σ W · m`),
    formula(`${se} = √(Σ W² · e²)`),
    formula(`± = t · ${se};  ${df} = Σ n − L`),
    heading(t.projects.tabs.preSampling),
    paragraph(words.sampleSize),
    formula('n ≥ n₀ / (1 + n₀/N);  n₀ = (t · CV / E)²'),
  ];
}

function logs(source: Source): Block[] {
  const { t, format, project } = source;
  const words = t.report.methods;
  const squared = `(d/${t.terms.dbh})²`;
  const profiles = {
    total: [
      `${squared} = B1 + B2 · (h/H) + B3 · (h/H)²`,
      `${squared} = ((H − h) / (H − ${format.editable('length', BREAST_HEIGHT_M)}))^k`,
    ],
    merchantable: [`${squared} = 1 − 2 · (1 − f) · h/H`],
  };
  return [
    heading(t.taper.title),
    paragraph(words.profiles[project.heightKind]),
    ...profiles[project.heightKind].map(formula),
    paragraph(words.bucking(format.brief('length', STUMP_HEIGHT_M, 3))),
    formula('v = ℓ · (g₁ + g₂) / 2'),
    captioned(t.taper.cuttingOrder, productRuleTable(source)),
  ];
}

/** Led by the short name that the coefficients are cited by. */
const referenceOf = ({ short, full, licence }: Citation): string =>
  present<string>(!full.startsWith(short) && `${short}:`, full, licence && `(${licence})`).join(
    ' ',
  );

/** The methods that this inventory used, in the reader's units. `coefficients` come before the references. */
export function methodBlocks(source: Source, coefficients: readonly Block[] = []): Block[] {
  const { t, project, sampled } = source;
  const heights = heightMethod(source);
  const items = citationsFor(source.species.map(({ species }) => species))
    .map(referenceOf)
    .sort();
  const references: Block[] = [heading(t.report.methods.references), { kind: 'list', items }];
  return [
    ...design(source),
    ...stock(source),
    ...heights.text,
    ...(sampled ? estimators(source) : []),
    heading(t.workbook.importance),
    paragraph(t.report.methods.importance[project.method]),
    ...(hasProducts(source) ? logs(source) : []),
    ...heights.tables,
    ...coefficients,
    ...(items.length > 0 ? references : []),
  ];
}
