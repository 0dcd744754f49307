import { counted } from '../../counted';

const n = counted.en;

export const results = {
  emptyTitle: 'No results yet',
  emptyText: {
    plots: 'Add a plot under Units and measure its trees.',
    census: 'Add the first tree under Units.',
  },
  scope: 'Results for',
  wholeProject: 'Whole project',
  totalVolume: {
    total: 'Total volume',
    merchantable: 'Merchantable bole volume',
  },
  totalCo2e: 'Total CO₂e',
  withheld: 'Withheld until every tree has a height',
  noErrorYet: 'No ± until each stratum has two plots',
  fullCount: '± 0, full count',
  targetMet: (error: string, target: string) =>
    `Target met: the error of ${error} is within ${target}.`,
  targetMissed: (error: string, target: string) =>
    `Target not met: the error of ${error} is above ${target}.`,
  figures: 'Figures',
  figure: 'Figure',
  figuresFor: (area: string) => `Figures for ${area}`,
  errorNote: (confidence: string) =>
    `± is the sampling error at ${confidence} confidence; it does not cover errors of measurement or coefficients.`,
  censusNote: 'A full count has no sampling error.',
  biomassNote: 'Biomass is dry and above ground.',
  fromBole: 'Volume and biomass come from the merchantable bole.',
  stand: 'The stand',
  quadraticMeanDbh: 'Quadratic mean diameter',
  meanHeight: {
    total: 'Mean height',
    merchantable: 'Mean merchantable height',
  },
  estimatedHeights: (count: number) =>
    `Includes ${n(count, 'estimated height', 'estimated heights')}`,
  liveStems: 'Live stems measured',
  andDead: (count: number) => `And ${n(count, 'dead one', 'dead ones')}`,
  plotsMeasured: 'Plots measured',
  intensity: (share: string) => `${share} of the area`,
  basis: 'Show the tables',
  byUnit: {
    plots: 'By stratum',
    census: 'By cutting unit',
  },
  byPlot: 'By plot',
  byDiameter: 'By diameter class',
  bySpecies: 'By species',
  byQuality: 'By quality',
  diameterChart: 'Chart of trees by diameter class',
  classWidth: 'Diameter class width',
  needsAnotherPlot: (names: string) => `A sampling error needs another plot in: ${names}.`,
  covers: (covered: string, whole: string) =>
    `These results cover ${covered} of the project’s ${whole}.`,
  leftOut: (names: string) => `Left out, with nothing measured yet: ${names}.`,
  plannedLeftOut: (count: number) =>
    `${n(count, 'planned plot is', 'planned plots are')} left out. An empty plot counts only once it is marked “No trees here”.`,
  attentionTitle: 'Trees to finish',
  attention: {
    draft: (count: number) => `${n(count, 'draft has', 'drafts have')} no diameter yet.`,
    halfTyped: (count: number) => `${n(count, 'tree has', 'trees have')} half-typed text.`,
    needsHeight: (count: number) => `${n(count, 'tree needs', 'trees need')} a height.`,
  },
  remedy: {
    draft: 'A draft is in no count or figure. Finish it or delete it.',
    halfTyped: 'The figures use the stored value until the text is accepted.',
    needsHeight:
      'Measure these, or enough others for a height curve: at least 10, rising with diameter.',
  },
  allFinishedTitle: 'Every tree is finished',
  allFinishedText: 'There are no drafts, half-typed values or missing heights.',
};
