import { useFocusEffect } from 'expo-router';

import { goBack } from '@/workflows/navigation';

const leave = (): void => goBack('/settings');

/** Android also opens the address that sign-in returns to as a screen. It has nothing to show. */
export function SignedInScreen(): null {
  useFocusEffect(leave);
  return null;
}
