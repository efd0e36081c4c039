import type { UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { hashOpenings } from '@/domain/survey/hashOpenings';
import type { SignatureFormValues } from '@/domain/survey/signatureForm';
import { buildSignaturePath } from '@/domain/survey/signaturePath';
import type { Survey } from '@/domain/survey/survey';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useShowSaveError } from '@/hooks/useShowSaveError';

export function useSignSurvey(
  survey: Survey,
  onSuccess: () => void,
): UseMutationResult<void, Error, SignatureFormValues> {
  const { createId } = useDeviceServices();
  return useDatabaseMutation(
    (store, { signer_name, strokes }: SignatureFormValues) =>
      store.transaction((tx) =>
        tx.save('survey_signature', {
          id: createId(),
          project_id: survey.project.id,
          signer_name,
          signed_at: new Date().toISOString(),
          svg_path: buildSignaturePath(strokes),
          openings_hash: hashOpenings(survey.openings),
        }),
      ),
    { onSuccess, onError: useShowSaveError() },
  );
}
