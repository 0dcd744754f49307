import { counted } from '../../counted';

const n = counted.en;

export const plots = {
  code: 'Plot code',
  addTree: 'Add tree',
  pilotPlot: 'Pilot plot',
  noTreesHere: 'No trees here',
  reach: {
    circular: (length: string) => `Radius ${length}`,
    square: (length: string) => `Side ${length}`,
  },
  slopeReach: {
    circular: (slope: string, length: string) =>
      `On the ${slope} slope, tape a radius of ${length}.`,
    square: (slope: string, length: string) => `On the ${slope} slope, tape ${length} uphill.`,
  },
  slopeHint: 'Optional. It shows what to tape along the ground, and changes no result.',
  findTree: 'Find a tree by number',
  noSuchTree: 'No tree here has that number.',
  withoutTrees: {
    planned:
      'This plot is only planned, and in no result, until you add a tree or mark “No trees here”.',
    empty: 'This plot counts as zero in the results.',
    census: 'This unit is left out of the results until it has a tree.',
  },
  delete: 'Delete plot',
  deleted: 'Plot deleted',
  deleteMessage: (count: number) =>
    `This deletes ${n(count, 'tree', 'trees')}, with the plot’s taper points, logs and photos.`,
};
