import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/constants/theme';
import type { PieceGroup } from '@/domain/bar-plan/planGroups';
import { getStockLength, type PlanSettings } from '@/domain/bar-plan/planSettings';
import type { Opening } from '@/types/records';

type Props = {
  pieceGroups: readonly PieceGroup[];
  openings: readonly Opening[];
  settings: PlanSettings;
  openingIds: ReadonlySet<string>;
  onEditSettings: () => void;
  onChooseOpenings: () => void;
  onToggleOffcuts: () => void;
  /** Omit while there is no plan. With a plan, the chips keep to one line to leave room for it. */
  onReplan?: () => void;
};

export function SettingChips({ pieceGroups, openings, settings, openingIds, ...actions }: Props) {
  const { t } = useTranslation();
  const [length, ...otherLengths] = new Set(
    pieceGroups.map(({ group }) => getStockLength(settings, group)),
  );
  const chosen = openings.filter(({ id }) => openingIds.has(id)).length;
  const total = openings.length;

  return (
    <View style={styles.row}>
      <ChipRow isScrollable={!!actions.onReplan}>
        <Chip
          label={
            length && otherLengths.length === 0
              ? t('barPlan.chips.barLength', { length })
              : t('barPlan.chips.barLengths')
          }
          onPress={actions.onEditSettings}
        />
        <Chip
          label={t('barPlan.chips.kerf', { length: settings.kerf_mm })}
          onPress={actions.onEditSettings}
        />
        {settings.end_trim_mm > 0 && (
          <Chip
            label={t('barPlan.chips.endTrim', { length: settings.end_trim_mm })}
            onPress={actions.onEditSettings}
          />
        )}
        <Chip
          role="checkbox"
          icon={settings.usesOffcuts ? 'checkmark' : undefined}
          label={t('barPlan.chips.useOffcuts')}
          isSelected={settings.usesOffcuts}
          onPress={actions.onToggleOffcuts}
        />
        <Chip
          label={
            chosen === total
              ? t('barPlan.chips.allOpenings')
              : t('barPlan.chips.someOpenings', { chosen, total })
          }
          onPress={actions.onChooseOpenings}
        />
        {actions.onReplan && (
          <Chip icon="refresh" label={t('barPlan.chips.planAgain')} onPress={actions.onReplan} />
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
