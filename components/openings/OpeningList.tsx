import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CAPTURE_BUTTON_CLEARANCE } from '@/components/ui/CaptureButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/constants/theme';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { compareReferences } from '@/domain/opening-form/references';
import { useMediaCounts } from '@/hooks/opening/useMediaCounts';
import { useProjectProgress } from '@/hooks/production/useProjectProgress';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Opening } from '@/types/records';

import { OpeningCard } from './OpeningCard';

type Props = {
  projectId: string;
  items: readonly OpeningWithVariant[];
  header: ReactElement;
  emptyState: ReactElement;
  onOpen: (openingId: string) => void;
  onShowActions: (opening: Opening) => void;
};

/** The project's openings by reference, in two columns on a tablet. */
export function OpeningList({ projectId, items, header, emptyState, ...cardActions }: Props) {
  const columnCount = useIsTablet() ? 2 : 1;
  const progress = useProjectProgress(projectId).data;
  const mediaCounts = useMediaCounts(items.map((item) => item.opening.id));
  const sortedItems = useMemo(
    () => [...items].sort((first, second) => compareReferences(first.opening, second.opening)),
    [items],
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 && styles.columns}
      data={sortedItems}
      keyExtractor={({ opening }) => opening.id}
      renderItem={({ item }) => (
        <View style={columnCount > 1 && styles.column}>
          <OpeningCard
            {...item}
            {...cardActions}
            stage={progress?.[item.opening.id]?.stage}
            mediaCount={mediaCounts?.[item.opening.id]}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={7}
      contentContainerStyle={[layoutStyles.wideContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: CAPTURE_BUTTON_CLEARANCE },
  columns: { marginHorizontal: -spacing.md / 2 },
  column: { width: '50%', paddingHorizontal: spacing.md / 2 },
});
