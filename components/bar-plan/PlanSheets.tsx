import { listPlannableOpenings } from '@/domain/bar-plan/planRequests';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';

import { OpeningsSheet } from './OpeningsSheet';
import { SettingsSheet } from './SettingsSheet';
import type { PlanControls } from './usePlanControls';

export type PlanSheetName = 'settings' | 'openings';

type Props = {
  state: BarPlanState;
  controls: PlanControls;
  openSheet: PlanSheetName | null;
  onClose: () => void;
};

/** Render this beside the list of bars: inside it, the list would intercept taps on a sheet. */
export function PlanSheets({ state, controls, openSheet, onClose }: Props) {
  const { settings, openingIds, applySettings, planOpenings, confirmationDialog } = controls;

  async function closeIfApplied(result: Promise<boolean>): Promise<void> {
    if (await result) onClose();
  }

  if (openSheet === 'settings') {
    return (
      <SettingsSheet
        state={state}
        settings={settings}
        onApply={(newSettings) => closeIfApplied(applySettings(newSettings))}
        onClose={onClose}
      >
        {confirmationDialog}
      </SettingsSheet>
    );
  }
  if (openSheet === 'openings') {
    return (
      <OpeningsSheet
        openings={listPlannableOpenings(state.projectPlans)}
        initialIds={openingIds}
        onApply={(ids) => closeIfApplied(planOpenings(ids))}
        onClose={onClose}
      >
        {confirmationDialog}
      </OpeningsSheet>
    );
  }
  return confirmationDialog;
}
