import { counted } from '../../counted';

const n = counted.en;

export const map = {
  emptyTitle: 'Nothing to map yet',
  emptyText: 'Create a project, and its plots, points and photos show here.',
  nothingLocated:
    'Nothing here has a position yet. Capture GPS on a plot or a census tree, or add a point.',
  chooseProject: 'Choose project',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showAll: 'Show everything',
  findMe: 'Go to my position',
  here: 'My position',
  showOffline: 'Show the offline map',
  showOnline: 'Show the online map',
  scale: (distance: string) => `Scale: ${distance}`,
  legend: {
    measuredPlot: 'Measured',
    plannedPlot: 'Planned',
    tree: 'Tree',
    point: 'Point',
    photo: 'Photo',
  },
  plannedPlot: (code: string) => `Plot ${code}, planned`,
  measuredPlot: (code: string) => `Plot ${code}, measured`,
  placeCount: (count: number) => n(count, 'place', 'places'),
  photoCount: (count: number) => n(count, 'photo', 'photos'),
  atThisSpot: 'At this spot',
  listedOnly: (count: number) =>
    `These are the first ${count}. Zoom in, or find the others in the project.`,
  area: {
    save: 'Save this area',
    needsSource: 'To use a map offline, first enter the address of a tile server.',
    offer: (count: number, detail: string) =>
      `This downloads ${n(count, 'tile', 'tiles')}, with detail down to ${detail} per pixel. Check that your map provider allows it.`,
    start: 'Download',
    progress: (done: number, all: number) => `Saving the map: ${done} of ${all} tiles`,
    saved: 'This area is saved for offline use',
    savedSome: (done: number, all: number) =>
      `Saved ${done} of ${all} tiles. The server has no others.`,
  },
  trouble: {
    unreachable: 'The tile server could not be reached. Check the connection and the address.',
    refused: (status: number) =>
      `The tile server refused (HTTP ${status}). Check your key and its limits.`,
    notATile: 'The server’s answer is not a PNG, JPEG or WebP tile.',
    noTiles: 'The server has no tiles of this area. Check the address.',
    full: (megabytes: string) =>
      `Saved maps already take ${megabytes} MB. Clear them in Settings first.`,
  },
  source: {
    title: 'Tile server',
    none: 'None',
    enter: 'Enter an address',
    about:
      'Offline and on the desktop, the base map comes from a tile server that you choose. Without one, the map has a plain grid.',
    address: 'Address',
    addressHint: 'Such as https://example.org/{z}/{x}/{y}.png',
    attribution: 'Attribution',
    attributionHint: 'The credit that the provider asks for. It is shown on the map.',
    needsHttps: 'Enter an address that starts with https:// and has no spaces.',
    needsNumbers: 'The address must hold {z}, {x} and {y}.',
    unfilled: (part: string) => `Replace ${part} with its value.`,
    unchecked: 'The address did not work',
    keepAnyway: 'Use it anyway',
    changeTitle: 'Change the tile server?',
    change: 'Change and delete tiles',
  },
  cache: {
    title: 'Saved maps',
    count: (count: number) => n(count, 'tile', 'tiles'),
    clear: 'Clear saved maps',
    clearTitle: 'Clear the saved maps?',
    clearMessage: (count: number) =>
      `This deletes ${n(count, 'map tile', 'map tiles')} from this device. Plots, points and photos stay.`,
    cleared: 'Saved maps cleared',
  },
};
