import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';

// On the desktop the sign-in popup ends by loading the app, which hands its address to the opener.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

/** Keeps that popup, which is a second tab, from opening the database. */
export function SignInPopupGate({ children }: { children: ReactNode }): ReactNode {
  const words = useLocale().t.backup;
  if (!isSignInPopup) return children;
  return (
    <Screen title="Stemtally">
      <EmptyState drawing="forest" title={words.popupTitle} text={words.popupText} />
    </Screen>
  );
}
