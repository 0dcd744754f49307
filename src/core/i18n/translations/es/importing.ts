import type { Dictionary } from '../en';

export const importing: Dictionary['importing'] = {};
