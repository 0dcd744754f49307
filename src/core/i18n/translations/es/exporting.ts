import type { Dictionary } from '../en';

export const exporting: Dictionary['exporting'] = {};
