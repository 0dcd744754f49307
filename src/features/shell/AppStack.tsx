import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CrashScreen } from './FaultScreens';

/** Screens draw their own headers, and one that crashes leaves the others standing. */
export function AppStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
  );
}
