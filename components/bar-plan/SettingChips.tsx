import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/constants/theme';
import { listPlannableOpenings } from '@/domain/bar-plan/planRequests';
import { getStockLength } from '@/domain/bar-plan/planSettings';
import type { ProjectPlans } from '@/domain/bar-plan/planViews';

import type { PlanSheetName } from './PlanSheets';
import type { PlanControls } from './usePlanControls';

type Props = {
  projectPlans: ProjectPlans;
  controls: PlanControls;
  onOpenSheet: (name: PlanSheetName) => void;
};

/** Once there is a plan, the chips keep to one line to leave room for it. */
export function SettingChips({ projectPlans, controls, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const { settings, openingIds, applySettings, planOpenings } = controls;
  const hasPlans = projectPlans.views.length > 0;
  const [length, ...otherLengths] = new Set(
    projectPlans.pieceGroups.map(({ group }) => getStockLength(settings, group)),
  );
  const lengthLabel =
    length && otherLengths.length === 0
      ? t('barPlan.chips.barLength', { length })
      : t('barPlan.chips.barLengths');
  const openings = listPlannableOpenings(projectPlans);
  const chosen = openings.filter(({ id }) => openingIds.has(id)).length;
  const openingsLabel =
    chosen === openings.length
      ? t('barPlan.chips.allOpenings')
      : t('barPlan.chips.someOpenings', { chosen, total: openings.length });
  const editSettings = () => onOpenSheet('settings');

  return (
    <View style={styles.row}>
      <ChipRow isScrollable={hasPlans}>
        <Chip label={lengthLabel} onPress={editSettings} />
        <Chip
          label={t('barPlan.chips.kerf', { length: settings.kerf_mm })}
          onPress={editSettings}
        />
        {settings.end_trim_mm > 0 && (
          <Chip
            label={t('barPlan.chips.endTrim', { length: settings.end_trim_mm })}
            onPress={editSettings}
          />
        )}
        <Chip
          role="checkbox"
          icon={settings.usesOffcuts ? 'checkmark' : undefined}
          label={t('barPlan.chips.useOffcuts')}
          isSelected={settings.usesOffcuts}
          onPress={() => applySettings({ ...settings, usesOffcuts: !settings.usesOffcuts })}
        />
        <Chip label={openingsLabel} onPress={() => onOpenSheet('openings')} />
        {hasPlans && (
          <Chip
            icon="refresh"
            label={t('barPlan.chips.planAgain')}
            onPress={() => planOpenings(openingIds)}
          />
        )}
        <View style={styles.endMargin} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Runs to the edge of the screen, where a cut-off chip shows that the row scrolls.
  row: { marginRight: -spacing.lg },
  endMargin: { width: spacing.sm },
});
