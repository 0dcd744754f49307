import type { FieldServices } from './types';

export const fieldServices: FieldServices = {};
