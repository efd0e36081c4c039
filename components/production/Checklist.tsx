import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { spacing } from '@/constants/theme';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { useSetOpeningStage } from '@/hooks/production/useChecklistMutations';
import { useChecklistState } from '@/hooks/production/useChecklistState';
import { useIsTablet } from '@/hooks/useIsTablet';

import { ChecklistSummary } from './ChecklistSummary';
import { PartList } from './PartList';
import { StageActions } from './StageActions';

type Props = { item: OpeningWithVariant; onOpenDrawing: () => void };

/** The summary is above the parts on a phone, and beside them on a tablet. */
export function Checklist({ item, onOpenDrawing }: Props) {
  const { opening } = item;
  const isTablet = useIsTablet();
  const setStage = useSetOpeningStage(opening);
  return (
    <QueryContent query={useChecklistState(opening.id)}>
      {({ progress, checkedUnitKeys }) => {
        const summary = (
          <ChecklistSummary item={item} progress={progress} onOpenDrawing={onOpenDrawing} />
        );
        return (
          <>
            <View style={styles.panes}>
              {isTablet && (
                <View style={layoutStyles.fill}>
                  <ScrollView contentContainerStyle={styles.summaryPane}>{summary}</ScrollView>
                </View>
              )}
              <View style={layoutStyles.fill}>
                <PartList
                  opening={opening}
                  checkedUnitKeys={checkedUnitKeys}
                  header={!isTablet && summary}
                />
              </View>
            </View>
            {progress.piece_count > 0 && (
              <Footer>
                <StageActions stage={progress.stage} onChange={setStage} />
              </Footer>
            )}
          </>
        );
      }}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  summaryPane: { paddingLeft: spacing.lg, paddingVertical: spacing.lg + spacing.md },
});
