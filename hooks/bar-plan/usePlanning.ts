import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { PIECE_LIMIT } from '@/domain/bar-plan/barPlanInput';
import { TooManyPiecesError } from '@/domain/bar-plan/createPlans';
import { CancellationError } from '@/domain/bar-plan/optimizer/task';
import type { PlanRequest } from '@/domain/bar-plan/planRequests';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { planProject } from '@/services/database/repositories/barPlans';

export type Planning = {
  startPlanning: (request: PlanRequest, onSuccess?: () => void) => void;
  cancelPlanning: () => void;
  /** From 0 to 100, or null while nothing is being planned. */
  percentage: number | null;
};

// Each change renders the screen, which takes time from the optimizer.
const PERCENTAGE_STEP = 5;

/** Plans and saves. A new run, or leaving the screen, cancels the run in progress. */
export function usePlanning(projectId: string): Planning {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function showError(error: Error): void {
    if (error instanceof TooManyPiecesError) {
      const message = t('barPlan.planning.tooManyPieces', { code: error.code, limit: PIECE_LIMIT });
      showToast({ message, isError: true });
    } else if (!(error instanceof CancellationError)) {
      showSaveError(error);
    }
  }

  const { mutate, isPending } = useDatabaseMutation(
    (store, { request, signal }: { request: PlanRequest; signal: AbortSignal }) =>
      planProject(store, projectId, request, {
        createId,
        signal,
        onProgress: (progress) =>
          setPercentage(Math.floor((100 * progress) / PERCENTAGE_STEP) * PERCENTAGE_STEP),
      }),
    { onError: showError },
  );

  const cancelPlanning = () => controllerRef.current?.abort();
  return {
    startPlanning(request, onSuccess) {
      cancelPlanning();
      controllerRef.current = new AbortController();
      setPercentage(0);
      mutate({ request, signal: controllerRef.current.signal }, { onSuccess });
    },
    cancelPlanning,
    percentage: isPending ? percentage : null,
  };
}
