import type { ReactElement } from 'react';

import { PromptHost } from '@/components/PromptHost';
import { BackupResumer } from '@/features/backup/BackupResumer';
import { SignInPopupGate } from '@/features/backup/SignInPopupGate';
import { SingleTabGate } from '@/features/desktop/SingleTabGate';
import { PhotoSweeper } from '@/features/photos/PhotoSweeper';
import { AppProviders } from '@/features/shell/AppProviders';
import { AppStack } from '@/features/shell/AppStack';
import { DatabaseGate } from '@/features/shell/DatabaseGate';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/useServices';

export default function RootLayout({
  services = deviceServices,
}: {
  services?: Services;
}): ReactElement {
  return (
    <AppProviders services={services}>
      <SignInPopupGate>
        <SingleTabGate>
          <DatabaseGate>
            <AppStack />
            <PromptHost />
            <PhotoSweeper />
            <BackupResumer />
          </DatabaseGate>
        </SingleTabGate>
      </SignInPopupGate>
    </AppProviders>
  );
}
