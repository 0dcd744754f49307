import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CrashScreen } from './FaultScreens';

// Only a swipe from the edge goes back, not a thumb that slides on the number pad.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Screens draw their own headers, and one that crashes leaves the others standing. */
export function AppStack(): ReactElement {
  return <Stack screenOptions={OPTIONS} unstable_screenErrorBoundary={CrashScreen} />;
}
