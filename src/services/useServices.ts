import { createContext } from 'react';

import { useProvided } from '@/core/useProvided';

import type { BackupServices } from './backup/types';
import type { DocumentServices } from './documents/types';
import type { FieldServices } from './field/types';
import type { Haptics } from './haptics/types';
import type { SqlConnection } from './sqlite/types';
import type { TransferServices } from './transfer/types';

/** Every device and network ability that screens use. The app's root hands in the real ones. */
export interface Services
  extends BackupServices, DocumentServices, FieldServices, TransferServices {
  openSqlite: () => Promise<SqlConnection>;
  newId: () => string;
  haptics: Haptics;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useProvided(ServicesContext);
