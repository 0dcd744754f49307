import type { ReactElement } from 'react';

import { BackupSettings } from '@/features/backup/BackupSettings';
import { MapSettings } from '@/features/map/MapSettings';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { ProductSettings } from '@/features/taper/ProductSettings';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen>
      <BackupSettings />
      <ProductSettings />
      <MapSettings />
    </SettingsScreen>
  );
}
