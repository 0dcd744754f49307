import type { Dictionary } from '../en';

export const report: Dictionary['report'] = {};
