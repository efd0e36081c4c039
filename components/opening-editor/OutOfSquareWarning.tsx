import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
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
  const title =
    isComplete && isOutOfSquare({ diag1_mm, diag2_mm })
      ? t('opening.outOfSquare.title', { difference: Math.abs(diag1_mm - diag2_mm) })
      : undefined;
  useAnnouncement(title);
  if (!title) return null;

  return (
    <Banner
      tone="warning"
      title={title}
      message={
        tolerance
          ? t('opening.outOfSquare.deducted', { tolerance })
          : t('opening.outOfSquare.enterTolerance')
      }
    />
  );
}
