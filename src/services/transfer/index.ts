import type { TransferServices } from './types';

export const transferServices: TransferServices = {};
