import { randomUUID } from 'expo-crypto';

import { backupServices } from './backup';
import { documentServices } from './documents';
import { fieldServices } from './field';
import { deviceHaptics } from './haptics/deviceHaptics';
import { openDeviceSqlite } from './sqlite/deviceSqlite';
import { transferServices } from './transfer';
import type { Services } from './useServices';

export const deviceServices: Services = {
  openSqlite: openDeviceSqlite,
  newId: randomUUID,
  haptics: deviceHaptics,
  ...backupServices,
  ...documentServices,
  ...fieldServices,
  ...transferServices,
};
