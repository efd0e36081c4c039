import type { UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { PieceUnit } from '@/domain/production/pieceChecks';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { setOpeningStage, setPiecesChecked } from '@/services/database/repositories/production';
import type { HapticFeedback } from '@/services/device/deviceServices';
import type { Opening, OpeningStage } from '@/types/records';

type CheckChange = { units: readonly PieceUnit[]; checked: boolean };

/** An operator may not be looking at the screen, so both outcomes are also felt. */
function useFeedbackCallbacks(successFeedback: HapticFeedback) {
  const { haptics } = useDeviceServices();
  const showSaveError = useShowSaveError();
  return {
    onSuccess: () => haptics.trigger(successFeedback),
    onError: (error: Error) => {
      haptics.trigger('error');
      showSaveError(error);
    },
  };
}

export function useSetPiecesChecked(): UseMutationResult<void, Error, CheckChange> {
  return useDatabaseMutation(
    (store, { units, checked }: CheckChange) => setPiecesChecked(store, units, checked),
    useFeedbackCallbacks('selection'),
  );
}

export function useSetOpeningStage(opening: Opening): (stage: OpeningStage['stage']) => void {
  return useDatabaseMutation(
    (store, stage: OpeningStage['stage']) => setOpeningStage(store, opening, stage),
    useFeedbackCallbacks('success'),
  ).mutate;
}
