import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { confirm } from '@/stores/prompts';

/** Asks before a screen with unsaved text closes. Call the returned function once it may close. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    void confirm({
      title: t.common.discardTitle,
      message: t.common.discardMessage,
      label: t.common.discard,
      dismissLabel: t.common.keepEditing,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
  return () => {
    released.current = true;
  };
}
