import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { BoardCard } from './BoardCard';
import { StageHeading } from './StageHeading';
import type { StageListProps } from './StageList';

/** The stages side by side, each scrolling by itself. */
export function StageColumns({ groups, onOpenChecklist }: StageListProps) {
  return (
    <View style={styles.board}>
      {groups.map((group) => (
        <View key={group.stage} style={styles.column}>
          <StageHeading group={group} />
          <FlatList
            data={group.items}
            keyExtractor={({ opening }) => opening.id}
            renderItem={({ item }) => <BoardCard {...item} isStacked onPress={onOpenChecklist} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            windowSize={7}
            contentContainerStyle={styles.cards}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  column: {
    flex: 1,
    maxWidth: '25%',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  cards: { gap: spacing.sm, paddingBottom: spacing.sm },
});
