import { counted } from '../../counted';

const n = counted.en;

export const importing = {
  speciesTitle: 'Species list',
  treesIntroTitle: 'Bring in your tallies',
  treesIntro:
    'Choose an Excel workbook (.xlsx) or a CSV file with a row for each tree. You check the columns and the totals before anything is saved.',
  speciesIntroTitle: 'Your species in a spreadsheet',
  speciesIntro:
    'Import an Excel workbook (.xlsx) or a CSV file with a row for each species. Only the name is needed; missing values come from the catalog.',
  chooseFile: 'Choose file',
  reading: 'Reading the file…',
  saving: 'Saving…',
  writing: 'Writing the workbook…',
  columnsTitle: 'Check the columns',
  previewTitle: 'Preview',
  detailsTitle: 'What the file lacks',
  toPreview: 'See the preview',
  next: 'Continue',
  importTrees: (count: number) => `Import ${n(count, 'tree', 'trees')}`,
  treesImported: (count: number) => `${n(count, 'tree', 'trees')} imported`,
  importSpecies: (count: number) => `Import ${n(count, 'species', 'species')}`,
  speciesImported: (count: number) => `${n(count, 'species', 'species')} imported`,
  exportSpecies: (count: number) => `Export ${n(count, 'own species', 'own species')}`,
  pastLimit: {
    rows: (limit: string) => `The list has more than ${limit} rows. Split it into smaller files.`,
    columns: (limit: string) =>
      `The file has more than ${limit} columns. A list has a row for each tree or species.`,
    megabytes: (limit: string) =>
      `The file is larger than ${limit} MB. Remove the sheets and columns that are not needed, or split it.`,
    unpackedMegabytes: (limit: string) =>
      `The workbook unpacks to more than ${limit} MB. Save the list’s sheet alone, as CSV.`,
    units: (limit: string) =>
      `The list has more than ${limit} units. Check the column chosen for the unit.`,
    plots: (limit: string) =>
      `That makes more than ${limit} plots. Check the plot column and the numbers of plots.`,
    stems: (limit: string) =>
      `The project would have more than ${limit} trees, too many to back up or send.`,
  },
  unreadable: {
    empty: 'The file is empty.',
    notASpreadsheet:
      'This is not an .xlsx workbook or a CSV file. Open it in a spreadsheet program and save it as one of those.',
    oldOrLocked:
      'This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV, without a password.',
    damaged:
      'The file is damaged, or is not an .xlsx workbook. Open it in a spreadsheet program and save it as .xlsx or CSV.',
    openQuote: (row: number) =>
      `Row ${row} has a stray quotation mark, so the rows after it cannot be told apart. Remove it and try again.`,
  },
  noRows: 'There are no rows below the header.',
  needsSize: 'No column of diameters or girths was found. Choose it, or head it DBH or Girth.',
  needsName: 'No column of species names was found. Choose it.',
  toConfirm: 'The file leaves these open',
  asRead: 'How the file is read',
  likely: (answer: string) => `Most likely: ${answer}`,
  needsAnswer: 'Choose one.',
  unread: (names: string) => `Columns not imported: ${names}`,
  none: 'None',
  sheet: 'Sheet',
  headerRow: 'Header row',
  unitOf: (name: string) => `Unit of “${name}”`,
  statusCode: (name: string, code: string) => `${name} “${code}”`,
  zone: 'UTM zone',
  zoneUnknown: 'Not known: keep them in the notes',
  zoneNorth: (zone: number) => `${zone} north`,
  zoneSouth: (zone: number) => `${zone} south`,
  roles: {
    size: 'DBH or girth',
    estimated: 'Mark on estimated heights',
    unit: 'Stratum or cutting unit',
    unitArea: 'Area of the unit',
    plotGroup: 'Plots are numbered within',
    plotSize: 'Plot size or expansion factor',
    count: 'Trees to a row',
    species: 'Species',
    genus: 'Genus',
    commonName: 'Common name',
    speciesCode: 'Species code',
    family: 'Family',
    status: 'Live or dead',
    north: 'Latitude or northing',
    east: 'Longitude or easting',
  },
  furtherSizes: {
    stems: 'Further stems of the tree',
    readings: 'The same stem again: take the mean',
    unread: 'Something else: leave out',
  },
  questions: {
    sheet: 'Several sheets hold a list, and one is imported at a time. Which one?',
    size: 'Which column holds the DBH or girth?',
    stemMeasure: (name: string) => `Is “${name}” a diameter or a girth?`,
    unit: (name: string, examples: string) => `In which unit is “${name}” (${examples})?`,
    furtherSizes: (names: string) => `What is in “${names}”?`,
    height: 'Which column holds the measured heights?',
    estimates: (name: string) =>
      `“${name}” holds estimates. Which column, if any, is to count as measured heights?`,
    heightKind: (name: string) => `Are the heights in “${name}” total or merchantable?`,
    plotGroup: (name: string) =>
      `The same plot code occurs under several values of “${name}”. If those are different plots, which column tells them apart?`,
    unitArea: 'Which column, if any, gives the area of each unit?',
    count: 'Which column, if any, says how many trees a row stands for?',
    status: (name: string, code: string) => `Is a tree with “${code}” in “${name}” live or dead?`,
    density:
      'Biomass needs basic density: oven-dry mass over green volume. Which column, if any, holds it?',
    zone: 'The coordinates look like UTM. In which zone (WGS 84) are they?',
  },
  aboutCell: (name: string, text: string, problem: string) => `${name} “${text}”: ${problem}`,
  remarks: {
    summary: (label: string) => `A summary row (“${label}”).`,
    footnote: (text: string) => `A note (“${text}”).`,
    spillsOver:
      'It has more cells than the header, so they may be shifted. Look for a stray separator or an unquoted decimal comma.',
    headerAgain: 'The header again.',
    noValue: (name: string) => `No value in “${name}”.`,
    noneCounted: 'It counts no trees.',
    nameTooLong: (count: number) => `A name is longer than ${count} characters.`,
    tooManyStems: (count: number) => `A tree has at most ${count} stems.`,
    repeats: (row: number) => `Repeats row ${row}.`,
    notMeasured: 'Taken as not measured.',
    keptInNotes: 'It goes into the tree’s notes.',
    notAQuality: 'Quality classes are 1, 2 and 3.',
    notAPosition: 'The row’s coordinates give no position.',
    notesCut: (count: number) => `The notes are cut to ${n(count, 'character', 'characters')}.`,
    furtherStem: (row: number) => `Taken as another stem of the tree in row ${row}.`,
    renumbered: (number: number, row: number) =>
      `Row ${row} has a tree ${number} too, so this one gets a new number.`,
    alreadyThere: 'Already in the project.',
    numberThere: (number: number) =>
      `The project already has a tree ${number} there, with another DBH.`,
    sameSpecies: (row: number) => `Row ${row} has this species already.`,
  },
  mixedPlotSizes: (name: string) =>
    `“${name}” differs between trees of one plot, as in nested or variable-radius plots. Stemtally gives a plot one size, so its figures per area will not match the file’s.`,
  rows: 'Rows',
  rowNamed: (row: number) => `Row ${row}`,
  rowCount: (count: number) => n(count, 'row', 'rows'),
  into: 'Import into',
  unitsOfPlots: 'Where their plots are',
  newUnit: (name: string) => `New: ${name}`,
  emptyPlotCode: (number: number) => `Empty ${number}`,
  stemsTaken: 'Stems taken',
  deadCount: (count: number) => n(count, 'is dead', 'are dead'),
  liveAndDead: 'Live and dead',
  meanDbh: 'Mean DBH',
  species: 'Species',
  notSet: 'not set',
  inFile: (name: string) => `In the file: ${name}`,
  projectName: 'Project name',
  plots: 'Plots',
  units: 'Units',
  emptyCount: (count: number) => n(count, 'is empty', 'are empty'),
  refused: 'Not taken',
  changed: 'Taken with a change',
  passed: 'Not part of the list',
  nothingToImport: 'There is nothing new to import.',
  alreadyThere: (count: number) => `${n(count, 'stem is', 'stems are')} in this project already.`,
  addAnyway: 'Add them all the same',
  addAnywayHint: 'Only if they are other trees. They get new numbers.',
  areaClashes: (count: number) =>
    `${n(count, 'area in the file differs', 'areas in the file differ')} from the project’s. Results use the project’s until you edit the unit or plot.`,
  areaClash: (name: string, listed: string, kept: string) =>
    `${name}: ${listed} in the file, ${kept} in the project`,
  twinProject: (name: string) =>
    `The project “${name}” already holds these trees. Importing makes a second project.`,
  heightsClash: {
    total:
      'This project measures total heights. The file’s go in as merchantable heights, and total heights will be estimated where possible.',
    merchantable:
      'This project measures merchantable heights only. The file’s total heights go into the trees’ notes.',
  },
  methodClash: {
    plots: 'The file names no plots, so all the trees of a unit go into one plot.',
    census:
      'A census has no plots: these count as all the trees of their unit. Plot codes go into the notes.',
  },
  fieldName: 'Field name',
  fieldNamesNote:
    'A name that is unknown, or could mean several species, becomes a field name. Replace it later under “Species in this project”.',
  unitNumbered: (name: string) => `unit ${name}`,
  plotSizeHint: 'For the plots without a usable size in the file.',
  areaOf: (name: string) => `Area of ${name}`,
  plotsOf: (name: string) => `Plots in ${name}`,
  plotsKnown: (count: number) => `At least ${n(count, 'plot', 'plots')}`,
  missingPlots: 'Does the file leave out plots that had no trees?',
  missingPlotsHint: 'Empty plots count as zero. Without them every figure comes out too high.',
  plotsListed: {
    all: 'No plot is missing',
    some: 'Some are missing',
  },
  areasFromFile: 'Read the areas from a file',
  areasFound: (count: number, unit: string) => `${n(count, 'area', 'areas')} read, in ${unit}`,
  noAreasFound:
    'No areas were found. The file needs a header row, a column with the units’ names and a column headed Area.',
  projectArea: (area: string) => `The project will cover ${area}.`,
  openUnitShrinks: (name: string, area: string) =>
    `${name} covers what the other units leave, and so shrinks to ${area}.`,
  speciesOutcomes: {
    added: 'New',
    updated: 'Updated',
    unchanged: 'Unchanged',
    refused: 'Not taken',
  },
};
