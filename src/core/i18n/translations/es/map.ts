import type { Dictionary } from '../en';

export const map: Dictionary['map'] = {};
