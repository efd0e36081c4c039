import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { colors } from '@/constants/theme';
import type { Stage } from '@/domain/production/openingProgress';
import type { OpeningStage } from '@/types/records';

type Props = { stage: Stage; onChange: (stage: OpeningStage['stage']) => void };

export function StageActions({ stage, onChange }: Props) {
  const { t } = useTranslation();
  const isLocked = stage === 'to_cut';
  const renderBackButton = (previousStage: OpeningStage['stage']) => (
    <Button
      variant="outline"
      label={t('production.checklist.backTo', { stage: t(`common.stage.${previousStage}`) })}
      onPress={() => onChange(previousStage)}
    />
  );

  if (stage === 'done') return renderBackButton('assembling');
  return (
    <>
      {isLocked && (
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t('production.checklist.tickToContinue')}
        </AppText>
      )}
      <ButtonRow>
        {stage === 'assembling' ? (
          renderBackButton('cut')
        ) : (
          <Button
            variant="outline"
            label={t('common.stage.assembling')}
            disabled={isLocked}
            onPress={() => onChange('assembling')}
          />
        )}
        <Button
          label={t('common.stage.done')}
          disabled={isLocked}
          onPress={() => onChange('done')}
        />
      </ButtonRow>
    </>
  );
}
