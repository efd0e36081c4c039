import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { groupOpeningsByStage } from '@/domain/production/groupOpeningsByStage';
import { type OpeningProgress, type Stage, STAGES } from '@/domain/production/openingProgress';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Opening } from '@/types/records';

import { StageColumns } from './StageColumns';
import { StageList } from './StageList';

type Props = {
  openings: readonly Opening[];
  progressById: Record<string, OpeningProgress>;
  onOpenChecklist: (openingId: string) => void;
};

/** A board with fewer openings is quicker to scan than to filter. */
const MIN_OPENINGS_FOR_FILTERS = 9;

export function ProductionBoard({ openings, progressById, onOpenChecklist }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [search, setSearch] = useState('');
  const [selectedStage, setSelectedStage] = useState<Stage | null>(null);
  const isSearching = search.trim() !== '';
  const hasFilters = openings.length >= MIN_OPENINGS_FOR_FILTERS || isSearching || !!selectedStage;

  const groups = groupOpeningsByStage(openings, progressById, search)
    .filter(({ stage }) => isTablet || !selectedStage || stage === selectedStage)
    .filter(({ items }) => !isSearching || items.length > 0);
  const Board = isTablet ? StageColumns : StageList;

  return (
    <View style={layoutStyles.fill}>
      {hasFilters && (
        <View style={styles.filters}>
          <SearchField
            label={t('production.board.search')}
            placeholder={t('production.board.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
          />
          {!isTablet && <StageChips value={selectedStage} onChange={setSelectedStage} />}
        </View>
      )}
      {groups.length > 0 ? (
        <Board groups={groups} onOpenChecklist={onOpenChecklist} />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('production.board.noMatches')}
          action={{ label: t('common.actions.clearSearch'), onPress: () => setSearch('') }}
        />
      )}
    </View>
  );
}

type StageChipsProps = { value: Stage | null; onChange: (stage: Stage | null) => void };

function StageChips({ value, onChange }: StageChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable>
      {[null, ...STAGES].map((stage) => (
        <Chip
          key={stage ?? 'all'}
          role="radio"
          label={stage ? t(`common.stage.${stage}`) : t('production.board.allStages')}
          isSelected={stage === value}
          onPress={() => onChange(stage)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
