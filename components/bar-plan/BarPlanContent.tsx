import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { spacing } from '@/constants/theme';
import { listBarLayouts } from '@/domain/bar-plan/barLayouts';
import { summarizePlans } from '@/domain/bar-plan/planSummary';
import { isCurrent, type PlanView } from '@/domain/bar-plan/planViews';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';
import type { BarReference } from '@/hooks/bar-plan/useSawPosition';

import { BarLayoutRow } from './BarLayoutRow';
import { CuttingActions } from './CuttingActions';
import { NoPlanState } from './NoPlanState';
import { OrderCard } from './OrderCard';
import { PlanDocumentsRow } from './PlanDocumentsRow';
import { PlanHeader } from './PlanHeader';
import { PlanningProgress } from './PlanningProgress';
import { PlanNotices } from './PlanNotices';
import { type PlanSheetName, PlanSheets } from './PlanSheets';
import { SettingChips } from './SettingChips';
import { SummaryCard } from './SummaryCard';
import { usePlanControls } from './usePlanControls';

type Props = {
  state: BarPlanState;
  onOpenSaw: (bar?: BarReference) => void;
  onOpenOffcuts: () => void;
};

/** An out-of-date plan shows no bars, so that nobody cuts from it. */
function buildListGroup(view: PlanView) {
  const layouts = isCurrent(view) ? listBarLayouts(view.bars) : [];
  return { key: view.plan.id, view, rows: layouts.map((layout) => ({ view, layout })) };
}

export function BarPlanContent({ state, onOpenSaw, onOpenOffcuts }: Props) {
  const { t } = useTranslation();
  const controls = usePlanControls(state);
  const [openSheet, setOpenSheet] = useState<PlanSheetName | null>(null);
  const { checkedKeys, minimumOffcutMm } = state;
  const { views } = state.projectPlans;
  const groups = useMemo(() => views.map(buildListGroup), [views]);
  if (controls.percentage !== null) {
    return <PlanningProgress percentage={controls.percentage} onCancel={controls.cancelPlanning} />;
  }

  const summary = views.some(isCurrent) && summarizePlans(views, checkedKeys, minimumOffcutMm);
  return (
    <>
      <CardSectionList
        groups={groups}
        getRowKey={({ layout }) => String(layout[0].index)}
        header={
          <>
            {summary && <SummaryCard summary={summary} />}
            <PlanNotices state={state} controls={controls} />
            <SettingChips
              projectPlans={state.projectPlans}
              controls={controls}
              onOpenSheet={setOpenSheet}
            />
            {summary && <PlanDocumentsRow state={state} />}
            {summary && summary.orderLines.length > 0 && <OrderCard lines={summary.orderLines} />}
          </>
        }
        renderGroupHeader={({ view }) => <PlanHeader view={view} />}
        renderRow={({ view, layout }) => (
          <BarLayoutRow
            view={view}
            layout={layout}
            checkedKeys={checkedKeys}
            onOpenBar={(bar) => onOpenSaw({ barPlanId: view.plan.id, barIndex: bar.index })}
          />
        )}
        emptyState={
          <NoPlanState state={state} onPlan={() => controls.planOpenings(controls.openingIds)} />
        }
        footer={
          <Button
            variant="text"
            icon="layers-outline"
            label={t('barPlan.offcuts.title')}
            onPress={onOpenOffcuts}
            style={styles.offcutsButton}
          />
        }
      />
      <CuttingActions state={state} onStartCutting={onOpenSaw} />
      <PlanSheets
        state={state}
        controls={controls}
        openSheet={openSheet}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offcutsButton: { alignSelf: 'center', marginTop: spacing.sm },
});
