import type { Dictionary } from '../en';

export const location: Dictionary['location'] = {};
