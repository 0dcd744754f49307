import type { Dictionary } from '../en';

export const desktop: Dictionary['desktop'] = {};
