import { counted } from '../../counted';

const n = counted.en;

export const location = {
  axes: {
    lat: 'Latitude',
    lon: 'Longitude',
  },
  hints: {
    lat: 'Such as -23.55052 or 23 33 02 S',
    lon: 'Such as -46.63331 or 46 38 00 W (WGS 84)',
  },
  problems: {
    unreadable: {
      lat: 'Write it as -23.55052 or 23° 33′ 02″ S.',
      lon: 'Write it as -46.63331 or 46° 38′ 00″ W.',
    },
    otherAxis: {
      lat: 'A latitude is N or S. This looks like the longitude.',
      lon: 'A longitude is E or W. This looks like the latitude.',
    },
    twoSides: 'The sign and the letter name different hemispheres. Keep one.',
    sixty: 'Minutes and seconds must be below 60.',
    outOfRange: {
      lat: 'Must be from -90 to 90 degrees. UTM is not accepted.',
      lon: 'Must be from -180 to 180 degrees. UTM is not accepted.',
    },
  },
  none: 'No position yet',
  capture: 'Capture GPS',
  type: 'Type coordinates',
  mapCentre: 'Map centre',
  positionOf: (name: string) => `Position of ${name}`,
  accept: 'Use this position',
  saved: 'Position saved',
  fixCount: (count: number, wanted: number) => `${count} of ${wanted} fixes`,
  searching: 'Looking for satellites…',
  holdStill: 'Hold the phone still over the spot.',
  fewFixes: (count: number) =>
    `Only ${n(count, 'fix', 'fixes')} in 60 seconds. Use what came, or cancel and try under more open sky.`,
  acceptFixes: (count: number) => `Use ${n(count, 'fix', 'fixes')}`,
  accuracy: (amount: string) => `Accuracy ${amount}`,
  moved: (distance: string) => `${distance} from the saved position`,
  poor: (limit: string) => `Accuracy is worse than ${limit}.`,
  trouble: {
    denied:
      'Stemtally has no permission to use your location. You can give it in the phone’s or browser’s settings.',
    off: 'Location is switched off on this device.',
    noFix: 'No GPS fix in 60 seconds. It may come under more open sky.',
  },
  typeInstead: 'Meanwhile, type the coordinates below.',
  openSettings: 'Open settings',
  delete: 'Delete position',
  deleteTitle: 'Delete this position?',
  deleteMessage: (name: string) => `${name} leaves the map. Its measurements stay.`,
  deleted: 'Position deleted',
  point: {
    add: 'Add point',
    newTitle: 'New field point',
    label: 'Label',
    first: 'Point 1',
    delete: 'Delete point',
    deleteMessage: 'This deletes the point and its photos.',
    deleted: 'Point deleted',
  },
};
