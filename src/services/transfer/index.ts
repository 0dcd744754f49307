import { picker } from './picker';
import type { TransferServices } from './types';

export const transferServices: TransferServices = { picker };
