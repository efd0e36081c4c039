import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { parseInteger } from '@/domain/input/fieldSchemas';
import { isOutOfSquare } from '@/domain/opening/getFrameSize';
import type { OpeningFormValues } from '@/domain/opening-form/formValues';

export function OutOfSquareWarning({ values }: { values: OpeningFormValues }) {
  const { t } = useTranslation();
  const diag1_mm = parseInteger(values.diag1_mm) ?? 0;
  const diag2_mm = parseInteger(values.diag2_mm) ?? 0;
  const tolerance = parseInteger(values.tolerance_mm);
  const isComplete = Math.min(diag1_mm, diag2_mm) >= FIELD_LIMITS.OpeningData.diag1_mm.minimum;
  if (!isComplete || !isOutOfSquare({ diag1_mm, diag2_mm })) return null;

  return (
    <Banner
      tone="warning"
      title={t('opening.outOfSquare.title', { difference: Math.abs(diag1_mm - diag2_mm) })}
      message={
        tolerance
          ? t('opening.outOfSquare.deducted', { tolerance })
          : t('opening.outOfSquare.enterTolerance')
      }
    />
  );
}
