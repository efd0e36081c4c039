import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { colors } from '@/constants/theme';
import type { Stage } from '@/domain/production/openingProgress';
import type { OpeningStage } from '@/types/records';

type Props = { stage: Stage; onChange: (stage: OpeningStage['stage']) => void };

const PREVIOUS_STAGES: Partial<Record<Stage, OpeningStage['stage']>> = {
  assembling: 'cut',
  done: 'assembling',
};

export function StageActions({ stage, onChange }: Props) {
  const { t } = useTranslation();
  const isLocked = stage === 'to_cut';
  const previousStage = PREVIOUS_STAGES[stage];

  // Going back has its own row, so that the second tap of a double tap never undoes the first.
  return (
    <>
      {isLocked && (
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t('production.checklist.tickToContinue')}
        </AppText>
      )}
      {previousStage && (
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('production.checklist.backTo', { stage: t(`common.stage.${previousStage}`) })}
          onPress={() => onChange(previousStage)}
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common.stage.assembling')}
          disabled={stage !== 'cut'}
          onPress={() => onChange('assembling')}
        />
        <Button
          label={t('common.stage.done')}
          disabled={isLocked || stage === 'done'}
          onPress={() => onChange('done')}
        />
      </ButtonRow>
    </>
  );
}
