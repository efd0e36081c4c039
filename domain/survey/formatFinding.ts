import type { TFunction } from 'i18next';

import { formatCalculationError } from '@/domain/cut-list/calculationError';

import type { Finding } from './checkSurvey';

export function formatFinding(t: TFunction, finding: Finding): string {
  switch (finding.kind) {
    case 'calculation_error':
      return formatCalculationError(t, finding.error);
    case 'implausible_diagonal':
      return t('survey.finding.implausibleDiagonal', finding);
    case 'implausible_readings':
      return t('survey.finding.implausibleReadings', finding);
    case 'out_of_square':
      return finding.tolerance_mm > 0
        ? t('survey.finding.outOfSquare', finding)
        : t('survey.finding.outOfSquareWithoutTolerance', finding);
    case 'repeated_reference':
      return t('survey.finding.repeatedReference', finding);
  }
}
