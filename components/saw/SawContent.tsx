import { useTranslation } from 'react-i18next';

import { PlanningProgress } from '@/components/bar-plan/PlanningProgress';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { isBarFinished } from '@/domain/bar-plan/cutProgress';
import { buildRecutRequest } from '@/domain/bar-plan/planRequests';
import type { PieceView, PlanView } from '@/domain/bar-plan/planViews';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';
import { usePlanning } from '@/hooks/bar-plan/usePlanning';
import { type BarReference, useSawPosition } from '@/hooks/bar-plan/useSawPosition';

import { KeepOffcut } from './KeepOffcut';
import { SawBar } from './SawBar';

type Props = { state: BarPlanState; start: BarReference; onClose: () => void };

export function SawContent({ state, start, onClose }: Props) {
  const { t } = useTranslation();
  const { checkedKeys, minimumOffcutMm } = state;
  const { step, previousStep, nextStep, outdatedView, showStep } = useSawPosition(state, start);
  const { percentage, startPlanning, cancelPlanning } = usePlanning(state.projectId);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function recutPiece(view: PlanView, piece: PieceView): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'refresh-outline',
      title: t('barPlan.recut.title', { length: piece.length_mm }),
      message: t('barPlan.recut.message'),
      confirmLabel: t('barPlan.recut.action'),
    });
    if (isConfirmed) startPlanning(buildRecutRequest(view, piece));
  }

  if (percentage !== null)
    return <PlanningProgress percentage={percentage} onCancel={cancelPlanning} />;
  if (!step) {
    const reason = outdatedView?.outdatedReason;
    return (
      <EmptyState
        icon="hand-left-outline"
        tone="warning"
        title={t(reason ? 'barPlan.saw.outdatedTitle' : 'barPlan.saw.noPlanTitle')}
        message={t(reason ? `barPlan.outdated.${reason}` : 'barPlan.saw.noPlanMessage')}
        action={{ label: t('barPlan.saw.backToPlan'), onPress: onClose }}
      />
    );
  }

  const isFinished = isBarFinished(step.bar, checkedKeys);
  const nextLabel = t(
    nextStep?.view === step.view ? 'barPlan.saw.next' : 'barPlan.saw.nextProfile',
  );
  return (
    <>
      <SawBar
        key={`${step.view.plan.id}:${step.bar.index}`}
        step={step}
        checkedKeys={checkedKeys}
        onRecut={(piece) => recutPiece(step.view, piece)}
      />
      <Footer>
        <KeepOffcut step={step} isBarFinished={isFinished} minimumOffcutMm={minimumOffcutMm} />
        <ButtonRow>
          <Button
            variant="outline"
            label={t('barPlan.saw.previous')}
            disabled={!previousStep}
            onPress={() => previousStep && showStep(previousStep)}
          />
          <Button
            variant={isFinished ? 'primary' : 'outline'}
            label={nextStep ? nextLabel : t('common.actions.done')}
            onPress={() => (nextStep ? showStep(nextStep) : onClose())}
          />
        </ButtonRow>
      </Footer>
      {confirmationDialog}
    </>
  );
}
