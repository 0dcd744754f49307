import { counted } from '../../counted';

const n = counted.en;

export const preSampling = {
  tooFew: 'Add at least 2 pilot plots',
  allZero: 'Every pilot volume is zero. Add a pilot plot that has trees.',
  required: 'Required plots',
  goal: (error: string, confidence: string) => `For ± ${error} at ${confidence} confidence`,
  changeTarget: 'Change the target error',
  enough: 'Every stratum has its share of plots.',
  stillNeeded: (count: number) => `${n(count, 'plot', 'plots')} still to measure.`,
  meanOf: (count: number) => `Mean of ${n(count, 'pilot', 'pilots')}`,
  sd: 'Standard deviation',
  cv: 'CV',
  currentError: 'Current error',
  byStratum: 'Plots by stratum',
  byStratumNote:
    'Shared by area, with at least 2 each. Typed values do not count as measured plots.',
  share: 'Share',
  measured: 'Measured',
  toGo: 'To go',
  alternatives: 'At other targets',
  typedValues: 'Pilots measured elsewhere',
  pilotVolume: 'Pilot volume',
  deleteMessage: 'The sample size will be worked out without this pilot.',
  deleted: 'Pilot volume deleted',
  projectPlots: 'Pilots among this project’s plots',
  noPlots: 'Plots appear here, to tick as pilots, once they are measured.',
};
