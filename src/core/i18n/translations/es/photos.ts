import type { Dictionary } from '../en';

export const photos: Dictionary['photos'] = {};
