import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildTextSchema } from '@/domain/input/fieldSchemas';

import { buildSignaturePath, isSignatureDrawn, type Stroke } from './signaturePath';

const LIMITS = FIELD_LIMITS.SurveySignatureData;

export function buildSignatureSchema(t: TFunction) {
  return z.object({
    signer_name: buildTextSchema(t, LIMITS.signer_name),
    strokes: z
      .custom<Stroke[]>()
      .refine(isSignatureDrawn, t('survey.signature.missing'))
      .refine(
        (strokes) => buildSignaturePath(strokes).length <= LIMITS.svg_path.maxLength,
        t('survey.signature.tooLong'),
      ),
  });
}

export type SignatureFormValues = z.output<ReturnType<typeof buildSignatureSchema>>;
