import type { Dictionary } from '../en';

export const projectFile: Dictionary['projectFile'] = {};
