import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import type { Stage } from '@/domain/production/openingProgress';

export const STAGE_TONES: Record<Stage, Tone> = {
  to_cut: 'brand',
  cut: 'neutral',
  assembling: 'info',
  done: 'success',
};

export function StageBadge({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.stage.${stage}`)} tone={STAGE_TONES[stage]} />;
}
