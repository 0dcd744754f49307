import { Platform } from 'react-native';

import { authorizeInBrowser } from './authorizeInBrowser';
import { deviceConnection } from './deviceConnection';
import { httpBackupServices } from './httpBackupServices';
import type { BackupServices } from './types';
import { vault } from './vault';

const builtFor =
  Platform.OS === 'web'
    ? process.env.EXPO_PUBLIC_DESKTOP_SERVER_URL || location.origin
    : process.env.EXPO_PUBLIC_SERVER_URL;

export const backupServices: BackupServices = {
  ...httpBackupServices(vault, authorizeInBrowser),
  connection: deviceConnection,
  defaultServerUrl: builtFor ? new URL(builtFor).origin : null,
};
