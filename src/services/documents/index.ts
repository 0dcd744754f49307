import type { DocumentServices } from './types';

export const documentServices: DocumentServices = {};
