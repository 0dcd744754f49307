import { counted } from '../../counted';

const n = counted.en;

export const report = {
  title: 'Forest inventory report',
  contents: 'Contents',
  madeWith: 'Calculated with Stemtally',
  details: {
    client: 'Client',
    location: 'Location',
    author: 'Author',
    organisation: 'Organisation',
    remarks: 'Remarks',
  },
  sections: {
    units: 'Results by unit',
    sampling: 'Sampling statistics',
    species: 'Species composition',
    stand: 'Stand table',
    products: 'Products',
    carbon: 'Biomass and carbon',
    map: 'Map',
    checks: 'Data checks',
    methods: 'Methods',
    signatures: 'Signatures',
    plots: 'Plot list',
    photos: 'Photos',
    trees: 'Tree list',
  },
  tableNumber: (number: number) => `Table ${number}`,
  figureNumber: (number: number) => `Figure ${number}`,
  survey: 'The survey',
  projectArea: 'Project area',
  coveredArea: 'Area covered',
  intensity: 'Sampling intensity',
  firstPlot: 'First plot recorded',
  lastPlot: 'Last plot recorded',
  caveats: 'To keep in mind',
  nothingMeasured: 'Nothing has been measured yet, so there are no results.',
  noLiveTrees: 'No live trees were found.',
  onlyUnits: (count: number, all: number, names: string) =>
    `Covers ${count} of the project’s ${all} units: ${names}.`,
  withheldIn: (names: string) =>
    `Volume, biomass and carbon are withheld for the total and for: ${names}.`,
  estimatedShare: (count: string, all: string) =>
    `Heights estimated from diameter: ${count} of ${all}.`,
  draftsLeftOut: 'Drafts are in no count or figure.',
  shortTons: 'A ton is a short ton, of 2,000 lb.',
  abbreviations:
    'SD: standard deviation between plots. CV: coefficient of variation. SE: standard error. df: degrees of freedom.',
  withheld: 'A dash stands for a figure that is withheld until every tree has a height.',
  legend: {
    measured: 'Measured plot',
    empty: 'Plot with no trees',
    planned: 'Planned plot',
  },
  positionOf: {
    plot: 'the plot’s position',
    tree: 'the tree’s position',
    point: 'the point’s position',
  },
  source: 'Source',
  otherSpecies: 'Other species',
  everyOne: 'All',
  captions: {
    unitMeans: 'Stocking of each unit',
    unitTotals: 'Totals of each unit',
    unitChart: 'Mean volume of each unit',
    unitChartLimits: (confidence: string) =>
      `Mean volume of each unit, with its ${confidence} confidence limits`,
    statistics: (unit: string) => `Statistics of volume, in ${unit}`,
    limits: (confidence: string) => `Totals with their ${confidence} confidence limits`,
    speciesChart: 'Volume by species',
    species: 'Species by importance value, out of 300',
    diameterChart: 'Diameter distribution',
    classes: 'Live trees by diameter class',
    matrix: (figure: string) => `${figure} by diameter class and species`,
    heightChart: 'Measured height against diameter',
    heightCurve: 'Measured height against diameter, with the curve of the whole project',
    unitProducts: 'Volume by unit and product',
    carbonUnits: 'Biomass, carbon and CO₂e by unit',
    carbon: 'Stock in live trees, above ground',
    map: 'Positions in degrees, WGS 84',
    coefficients: 'Coefficients of each species and their sources',
    curves: 'Height curves used',
  },
  classNote: 'A class includes its lower limit and not its upper one.',
  planOfWhole: 'The sample size is that of the whole project.',
  noPlan: 'No sample size was worked out: that takes at least 2 pilot plots, with some volume.',
  unmapped: (count: number) => `${n(count, 'plot has', 'plots have')} no coordinates.`,
  photosShown: (shown: number, all: number) => `Photos shown: ${shown} of ${all}.`,
  listTooLong: (count: number) =>
    `With ${n(count, 'row', 'rows')}, this list is too long to print. It is available as a spreadsheet.`,
  preparedBy: 'Prepared by',
  receivedBy: 'Received by',
  placeAndDate: 'Place and date',
  methods: {
    design: 'Design and measurement',
    designs: {
      plots:
        'Trees were measured on fixed-area plots, each expanded by its own horizontal area p. A plot with no trees counts as zero; a plot that was only planned is left out.',
      census:
        'Trees were counted in full in each cutting unit. Totals are sums, and means are totals divided by area. A cutting unit not yet started is left out.',
    },
    stems:
      'Each stem that forks below breast height counts as a tree. Dead trees are counted apart; every other figure is for live trees.',
    girth: 'Stems were measured by girth.',
    volume: 'Basal area and volume',
    volumes: {
      total:
        'A stem’s volume over bark v comes from its basal area g, total height H and form factor f.',
      merchantable:
        'A bole’s volume over bark v comes from its basal area g, merchantable height H and form factor f.',
    },
    fixedForm: (value: string) => `The form factor is ${value} for every species.`,
    speciesForm: (value: string) =>
      `The form factor is the species’ own where it has one, and otherwise ${value}.`,
    curves: (least: number) =>
      `A height that was not measured comes from a curve c, fitted by least squares to the measured heights of live trees. A tree takes the curve of the first of these groups with at least ${least} heights and b > 0: its species in its unit, its species, its unit, the whole project.`,
    plotRatio:
      'In a plot with at least 3 measured heights, those trees scale the curve by r, kept between a half and double. Elsewhere r is 1.',
    heightBounds: (least: string, most: string) =>
      `The curve gives at least ${least}. An estimate is at most ${most}, and never below the tree’s merchantable height or highest taper point. A measured height is never replaced.`,
    carbon:
      'Dry above-ground biomass B comes from volume, basic wood density ρ and the biomass expansion factor. Carbon C is a fixed fraction of it. Roots, dead wood, litter and soil are not included.',
    estimates: 'Means and sampling error',
    unitMean:
      'A stratum’s mean m is that of its n plots, whose standard deviation is s. Its standard error e is corrected for the share of its area A that was sampled.',
    stratified:
      'The L strata are weighted by their share W of the area covered. Totals are means times area.',
    sampleSize:
      'The required number of plots is the smallest n that meets this condition, with t at n − 1 degrees of freedom. E is the target error, and N the number of plots that would cover the area.',
    importance: {
      plots:
        'The sum of a species’ percentages of all trees (density), of basal area (dominance) and of occurrences in plots (frequency).',
      census:
        'The sum of a species’ percentages of all trees (density), of basal area (dominance) and of occurrences in cutting units (frequency).',
    },
    profiles: {
      total:
        'The diameter d at height h is interpolated between a stem’s measured points. Without any, it follows the species’ taper model (Kozak, Munro & Smith 1969), or else a curve whose exponent k gives the stem its form factor.',
      merchantable:
        'The diameter d at height h is interpolated between a bole’s measured points. Without any, it follows from the form factor.',
    },
    bucking: (stump: string) =>
      `From a stump of ${stump} up to the merchantable height, or else the tip, each product is cut in turn while it fits, longest length first. The rest is waste. A log of length ℓ has Smalian’s volume.`,
    references: 'References',
  },
};
