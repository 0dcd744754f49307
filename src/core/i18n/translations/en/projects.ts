import { counted } from '../../counted';

const n = counted.en;

export const projects = {
  title: 'Projects',
  emptyTitle: 'No inventories yet',
  emptyText: 'Create a project and start measuring, with or without a signal.',
  create: 'Create project',
  newTitle: 'New project',
  edit: 'Edit project',
  delete: 'Delete project',
  deleted: 'Project deleted',
  deleteMessage: (count: number) =>
    `This deletes ${n(count, 'tree', 'trees')} from this device, with the project’s plots and photos. It cannot be undone.`,
  import: 'Import',
  importProject: 'Open a project file',
  importTrees: 'Import a tree list',
  actionsFor: (name: string) => `More for ${name}`,
  edited: (when: string) => `Edited ${when}`,
  totalArea: 'Total area',
  methodHints: {
    plots: 'Measure plots and estimate the whole area, with a sampling error.',
    census: 'Measure every tree, cutting unit by cutting unit.',
  },
  newPlotsOnly: 'For new plots. Those already laid out keep their own shape and size.',
  targetErrorHint: 'The ± on volume that the survey should reach.',
  stemMeasureHint: 'What your tape reads at breast height.',
  heightKindHints: {
    total: 'To the tip. A merchantable height can be added to any tree.',
    merchantable:
      'To the top of the usable bole. The project’s form factor applies to every species.',
  },
  sizesKept:
    'Trees already recorded keep their size. If girths were typed as diameters, or the reverse, correct those trees.',
  heightsReread:
    'The heights already recorded will be read as this kind, which changes the volumes.',
  fixedFormFactor: 'Use this form factor for every species',
  fixedFormFactorHint: 'For permits that fix one factor. Otherwise a species’ own comes first.',
  tabs: {
    units: 'Units',
    preSampling: 'Pre-sampling',
    results: 'Results',
    export: 'Export',
  },
  firstUnit: {
    stratum: 'Stratum 1',
    cuttingUnit: 'Unit 1',
  },
  addUnit: {
    stratum: 'Add stratum',
    cuttingUnit: 'Add cutting unit',
  },
  deleteUnit: {
    stratum: 'Delete stratum',
    cuttingUnit: 'Delete cutting unit',
  },
  unitDeleted: {
    stratum: 'Stratum deleted',
    cuttingUnit: 'Cutting unit deleted',
  },
  deleteUnitMessage: {
    stratum: (count: number) =>
      `This deletes its plots and ${n(count, 'tree', 'trees')}, with their taper points and photos.`,
    cuttingUnit: (count: number) =>
      `This deletes ${n(count, 'tree', 'trees')}, with their taper points and photos.`,
  },
  whichUnit: {
    stratum: 'In which stratum?',
    cuttingUnit: 'In which cutting unit?',
  },
  areaTakenFrom: (name: string, left: string) => `Up to ${left}. ${name} covers the rest.`,
  areaLeftOpen: (left: string) =>
    `Leave it blank to cover whatever the other units leave, now ${left}.`,
  unassigned: (area: string) => `Not assigned to any unit, and so in no result: ${area}.`,
  addPlot: 'Add plot',
  noPlotsYet: 'No plots yet',
  notStarted: 'Not started',
  findPlot: 'Find a plot',
  noSuchPlot: 'No plot has that code.',
  species: 'Species in this project',
  speciesShort: 'Species',
  showMap: 'Show on the map',
  follow: {
    title: 'Which projects should follow?',
    message:
      'Ticked projects take the new values, and their figures change. The others keep theirs.',
    apply: 'Update ticked projects',
    none: 'Update none',
  },
  refusals: {
    unitsExceedProject: (units: string, project: string) =>
      `The units would add up to ${units}, more than the project’s ${project}.`,
    plotsExceedUnit: (name: string, plots: string, area: string) =>
      `The plots of ${name} would cover ${plots}, more than its ${area}.`,
    secondOpenUnit: (name: string) =>
      `Only one unit can cover what is left. Enter an area here, or give ${name} one.`,
    unitWithoutArea: (name: string) =>
      `${name} would have plots or trees but no area. Make the other units smaller or the project larger.`,
    methodFixed: 'The method cannot change once there are plots or trees.',
    twoHeights:
      'Some trees have a merchantable height beside the total one, so this project cannot switch to merchantable heights only.',
    lastUnit: 'A project needs at least one unit.',
    unitNameTaken: (name: string) => `Another unit is already called ${name}.`,
    plotCodeTaken: (code: string) => `That stratum already has a plot ${code}.`,
  },
};
