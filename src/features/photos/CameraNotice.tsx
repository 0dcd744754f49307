import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { inform } from '@/stores/prompts';
import { useAttempt } from '@/workflows/useAttempt';

import { useCameraAccess } from './useCameraAccess';

/** Why no photo can be taken, and the way to change that. */
export function CameraNotice(): ReactElement {
  const { photos, common } = useLocale().t;
  const { openSystemSettings } = useServices();
  const { access, request } = useCameraAccess();
  const attempt = useAttempt();
  const absent = access === 'noCamera';
  const grant = async (): Promise<void> => {
    if ((await request()) !== 'blocked' || access !== 'blocked') return;
    await (openSystemSettings?.() ?? inform(photos.grantAccess, photos.allowInBrowser));
  };
  return (
    <Notice
      kind="warning"
      text={absent ? photos.noCamera : photos.denied}
      action={{
        label: absent ? common.tryAgain : photos.grantAccess,
        onPress: () => attempt(grant),
      }}
    />
  );
}
