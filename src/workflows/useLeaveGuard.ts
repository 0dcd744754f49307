import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { confirm } from '@/stores/prompts';

import { guardBrowserExits } from './guardBrowserExits';

/** Asks before a screen with unsaved text closes. Call the returned function once it may close. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const released = useRef(false);

  const ask = async (): Promise<boolean> =>
    (released.current =
      released.current ||
      (await confirm({
        title: t.common.discardTitle,
        message: t.common.discardMessage,
        label: t.common.discard,
        dismissLabel: t.common.keepEditing,
      })));

  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else void ask().then((discard) => discard && navigation.dispatch(data.action));
  });
  const askInBrowser = useEffectEvent(ask);
  useEffect(
    () => (unsaved && focused ? guardBrowserExits(() => askInBrowser()) : undefined),
    [unsaved, focused],
  );

  return () => {
    released.current = true;
  };
}
