import type { Dictionary } from '../en';

export const workbook: Dictionary['workbook'] = {};
