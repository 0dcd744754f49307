import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './types';

/** A device without a motor rejects; the screen gives the same news. */
const felt = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const deviceHaptics: Haptics = {
  key: () => felt(selectionAsync()),
  accepted: () => felt(notificationAsync(NotificationFeedbackType.Success)),
  refused: () => felt(notificationAsync(NotificationFeedbackType.Error)),
};
