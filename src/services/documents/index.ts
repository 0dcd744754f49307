import { documentCapacity } from './capacity';
import { outbox } from './outbox';
import { printer } from './printer';
import type { DocumentServices } from './types';

export const documentServices: DocumentServices = { outbox, printer, documentCapacity };
