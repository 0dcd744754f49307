import { outbox } from './outbox';
import type { DocumentServices } from './types';

export const documentServices: DocumentServices = { outbox };
