import { counted } from '../../counted';

const n = counted.en;

export const exporting = {
  workbook: 'Excel workbook',
  workbookText: 'Every tree, plot and result, ready for a pivot table or an audit.',
  openWorkbook: 'Export workbook',
  report: 'PDF report',
  reportText: 'Results, charts and methods, laid out to sign and send to the client.',
  openReport: 'Export report',
  sendWorkbook: {
    phone: 'Share workbook',
    desktop: 'Download workbook',
  },
  sendReport: {
    phone: 'Share PDF',
    desktop: 'Preview report',
  },
  downloaded: 'Workbook downloaded',
  units: 'Units to include',
  allUnits: 'All',
  someUnits: 'Only some',
  noUnits: 'Tick at least one unit.',
  kind: 'Kind of workbook',
  kinds: {
    full: 'Full workbook',
    audit: 'Audit workbook',
  },
  kindHints: {
    full: 'Plain values, in the sheets that you tick below.',
    audit:
      'Only Trees, Plots, Units and Summary, as live formulas: change a DBH and the totals and their errors follow.',
  },
  sheets: 'Sheets',
  sections: 'Sections',
  partsNote: 'The summary is always included. Parts that would be empty are not listed.',
  photoLimit: (count: number) => `Up to ${n(count, 'photo', 'photos')}, downsized`,
  paper: 'Paper',
  papers: {
    a4: 'A4',
    letter: 'Letter',
  },
  details: 'Report details',
  detailsHint: 'Client, location, author, logo and remarks',
  detailsNote:
    'All optional. They are kept with this project and appear in its report and workbook.',
  logo: 'Logo',
  chooseLogo: 'Choose a logo',
  removeLogo: 'Remove the logo',
  badLogo: (megabytes: number) => `Choose a PNG or JPEG image of at most ${megabytes} MB.`,
  preview: 'Report preview',
  print: 'Print or save as PDF',
  steps: {
    results: 'Gathering the results',
    filling: (sheet: string) => `Filling the sheet ${sheet}`,
    writing: 'Writing the workbook',
    packing: 'Compressing the file',
    trees: 'Writing the trees as CSV',
    photo: (number: number, count: number) => `Downsizing photo ${number} of ${count}`,
    layout: 'Laying out tables and charts',
    printing: 'Printing the pages',
    ready: 'Ready to send',
  },
  tooLarge: 'Too large for this device',
  tooManyCells: (count: string, limit: string) =>
    `This workbook would have ${count} cells, and the limit here is ${limit}.`,
  tooManyRows: (list: string, count: string, limit: string) =>
    `“${list}” would have ${count} rows, and the limit here is ${limit}.`,
  splitOffer: 'You can export two files instead: the summary, and every tree as CSV.',
  leaveOut: 'Leave out the plots, or some of the units.',
  rowCount: (count: number) => n(count, 'row', 'rows'),
  willWithhold: 'The document will withhold volume, biomass and carbon, and say why.',
  split: 'Summary and trees as CSV',
  fewerUnits: 'Choose fewer units',
  printHung:
    'The report took too long to print, so nothing was sent. Try again without the photos or the long lists.',
  printBlank:
    'The report came out blank, so nothing was sent. Close other apps and try again, or leave out the photos.',
  fileNotes: {
    audit: 'audit',
    trees: 'trees',
  },
};
