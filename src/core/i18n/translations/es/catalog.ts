import type { Dictionary } from '../en';

export const catalog: Dictionary['catalog'] = {};
