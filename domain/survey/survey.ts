import type { TFunction } from 'i18next';

import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import type { Project, SurveySignature } from '@/types/records';

export type Survey = {
  project: Project;
  openings: OpeningWithVariant[];
  /** The latest signature, if any. */
  signature: SurveySignature | null;
  /** Whether the openings differ from those that were signed. */
  isSignatureOutdated: boolean;
};

/** Returns, for example, "Signed by Ana Ruiz on 4 January 2027 at 10:30", in local time. */
export function formatSignedBy(t: TFunction, language: string, signature: SurveySignature): string {
  const date = new Date(signature.signed_at).toLocaleString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return t('survey.signature.signedBy', { name: signature.signer_name, date });
}
