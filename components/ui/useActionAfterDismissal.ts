import { useState } from 'react';
import { Platform } from 'react-native';

type Result = {
  /** Hide the modal while this is true. */
  isDismissing: boolean;
  runAfterDismissal: (action: () => void) => void;
  /** Pass this to the modal. */
  onDismiss: () => void;
};

/**
 * Defers an action until a modal has left the screen. Until then iOS can neither present another
 * modal nor dismiss the parent modal, which would stay on screen and block every touch. Android has
 * no such limit and no dismissal event, so there the action runs at once.
 */
export function useActionAfterDismissal(): Result {
  const [pending, setPending] = useState<{ action: () => void } | null>(null);
  return {
    isDismissing: pending !== null,
    runAfterDismissal: (action) => (Platform.OS === 'ios' ? setPending({ action }) : action()),
    onDismiss() {
      setPending(null);
      pending?.action();
    },
  };
}
