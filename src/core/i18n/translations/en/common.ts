import { counted } from '../../counted';

const n = counted.en;

export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose…',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  show: 'Show',
  tryAgain: 'Try again',
  showMore: (count: number) => `Show more (${n(count, 'row', 'rows')} left)`,
  deleteNamed: (name: string) => `Delete “${name}”?`,
  editNamed: (name: string) => `Edit ${name}`,
  removeNamed: (name: string) => `Remove ${name}`,
  discard: 'Discard',
  keepEditing: 'Keep editing',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  needsText: 'Fill this in.',
  needsNumber: 'Enter a number.',
  notANumber: 'That is not a number.',
  notWhole: 'Enter a whole number.',
  outOfRange: (least: string, most: string) => `Must be from ${least} to ${most}.`,
  ambiguousNumber: (large: string, small: string) =>
    `This could mean ${large} or ${small}. Type one of those.`,
  tooLong: (count: number) => `Keep it to ${n(count, 'character', 'characters')}.`,
  checkFields: 'Check the fields marked above.',
  notDone: 'That could not be done',
  notRead: 'This could not be read',
  storageFull:
    'The device’s storage is full or cannot be written. Free some space and try again; what was saved before is safe.',
  unexpected: (detail: string) => `Something went wrong (${detail}).`,
  missingTitle: 'Nothing here',
  missingText: 'It has been deleted, or it is on another device.',
  toProjects: 'Go to Projects',
};
