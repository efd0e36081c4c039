import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from './deviceServices';

const FEEDBACK_TRIGGERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  trigger: (feedback) => void FEEDBACK_TRIGGERS[feedback](),
};
