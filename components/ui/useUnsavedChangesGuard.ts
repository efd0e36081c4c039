import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

type Result = {
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
  discardDialog: ReactNode;
};

/** Asks before the header button, the iOS swipe or Android Back leaves a form with changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): Result {
  const navigation = useNavigation();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return { allowLeaving, discardDialog };
}
