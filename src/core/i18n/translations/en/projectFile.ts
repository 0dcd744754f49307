import { counted } from '../../counted';

const n = counted.en;

export const projectFile = {
  title: 'Project file',
  about: 'Everything in this project, to carry on with it on the desktop or another phone.',
  includePhotos: 'Include photos',
  export: 'Export project file',
  notOnDevice: (count: number) =>
    `This device has no picture for ${n(count, 'photo', 'photos')}, so neither does the file.`,
  chooseTitle: 'Carry on from another device',
  chooseText:
    'Choose a .stemtally file, exported from a project’s Export tab on a phone or the desktop.',
  choose: 'Choose file',
  imported: 'Project imported',
  withoutPictures: (count: number) =>
    `The file had no picture for ${n(count, 'photo', 'photos')}. Everything else is here.`,
  existsTitle: 'This project is already on this device',
  existsText:
    'Replace discards the version on this device. Keep both adds the file’s version as a copy.',
  onDevice: 'On this device',
  inFile: 'In the file',
  editedLater: 'Edited later',
  replace: 'Replace',
  keepBoth: 'Keep both',
  loseWorkTitle: 'Replace this device’s version?',
  losesEdits:
    'Whatever was changed or photographed here, and is not in the file, will be lost for good.',
  losesTrees: (count: number) =>
    `The file lacks, or has older values for, ${n(count, 'tree', 'trees')} on this device. That work will be lost for good.`,
  copyOf: (name: string) => `${name} (copy)`,
  steps: {
    reading: 'Reading the file…',
    writing: 'Packing the records…',
    photo: (number: number, total: number) => `Photo ${number} of ${total}`,
    saving: 'Saving the project…',
  },
  problems: {
    foreign: 'This is not a Stemtally project file.',
    damaged: 'The file is cut off or damaged. Copy or export it again.',
    notJson: 'The project’s records are damaged: they are not valid JSON in UTF-8.',
    locked:
      'The file was zipped again with a password or an unusual compression. Use it as Stemtally exported it.',
    wrapped: 'This zip has a project file inside. Unzip it, and open the .stemtally file.',
    several: 'The file holds more than one project. Open one project file at a time.',
    newerVersion: (version: number) =>
      `This project was saved by a newer Stemtally (format ${version}). Update the app to open it.`,
    unsafePath: (path: string) =>
      `The file has an entry that points outside its folder: “${path}”.`,
    fileTooLarge: (gigabytes: number) =>
      `A project file can be ${gigabytes} GB at most. Export it without its photos.`,
    photoTooLarge: (megabytes: number) => `A photo is larger than the limit of ${megabytes} MB.`,
    recordsTooLarge: (megabytes: number) =>
      `The project’s records are larger than the limit of ${megabytes} MB.`,
    tooManyTrees: (count: number) =>
      `The project has more than the limit of ${n(count, 'tree', 'trees')}.`,
    tooManyPhotos: (count: number) =>
      `The project has more than the limit of ${n(count, 'photo', 'photos')}.`,
    missingValue: (path: string) => `A value is missing: ${path}.`,
    invalidValue: (path: string, value: string) => `A value is not valid: ${path} is “${value}”.`,
    tooLow: (path: string, value: string, bound: number) =>
      `A value is out of range: ${path} is ${value}, and the least allowed is ${bound}.`,
    tooHigh: (path: string, value: string, bound: number) =>
      `A value is out of range: ${path} is ${value}, and the most allowed is ${bound}.`,
    repeated: (path: string, value: string) =>
      `A record is there twice: ${path} repeats “${value}”.`,
    brokenReference: (path: string, value: string) =>
      `A reference is broken: ${path} is “${value}”, and no such record is where it should be.`,
    areas: (reason: string) => `The project’s areas do not add up. ${reason}`,
    idTaken: (name: string) =>
      `Some of its records have ids that belong to another project on this device, “${name}”.`,
  },
};
