import { useState } from 'react';

import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';

import { OpeningsSheet } from './OpeningsSheet';
import { SettingChips } from './SettingChips';
import { SettingsSheet } from './SettingsSheet';
import type { PlanControls } from './usePlanControls';

type Props = { state: BarPlanState; controls: PlanControls };

/** The chips that show a plan's settings, and the sheets that change them. */
export function PlanSettingsBar({ state, controls }: Props) {
  const { settings, openingIds, applySettings, planOpenings, confirmationDialog } = controls;
  const [openSheet, setOpenSheet] = useState<'settings' | 'openings' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const plannableOpenings = state.projectPlans.openings.filter(
    (opening) => opening.cut_pieces.length > 0,
  );

  async function closeIfApplied(result: Promise<boolean>): Promise<void> {
    if (await result) closeSheet();
  }

  return (
    <>
      <SettingChips
        pieceGroups={state.projectPlans.pieceGroups}
        openings={plannableOpenings}
        settings={settings}
        openingIds={openingIds}
        onEditSettings={() => setOpenSheet('settings')}
        onChooseOpenings={() => setOpenSheet('openings')}
        onToggleOffcuts={() => applySettings({ ...settings, usesOffcuts: !settings.usesOffcuts })}
        onReplan={state.projectPlans.views.length > 0 ? () => planOpenings(openingIds) : undefined}
      />
      {openSheet === 'settings' && (
        <SettingsSheet
          state={state}
          settings={settings}
          onApply={(newSettings) => closeIfApplied(applySettings(newSettings))}
          onClose={closeSheet}
        >
          {confirmationDialog}
        </SettingsSheet>
      )}
      {openSheet === 'openings' && (
        <OpeningsSheet
          openings={plannableOpenings}
          initialIds={openingIds}
          onApply={(ids) => closeIfApplied(planOpenings(ids))}
          onClose={closeSheet}
        >
          {confirmationDialog}
        </OpeningsSheet>
      )}
      {openSheet === null && confirmationDialog}
    </>
  );
}
