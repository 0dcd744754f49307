import type { Dictionary } from '../en';

export const backup: Dictionary['backup'] = {};
