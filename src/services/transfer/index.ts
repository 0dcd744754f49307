import { appWindow } from './appWindow';
import { picker } from './picker';
import type { TransferServices } from './types';

export const transferServices: TransferServices = { picker, appWindow };
