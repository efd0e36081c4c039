import { SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { StageGroup } from '@/domain/production/groupOpeningsByStage';

import { BoardCard } from './BoardCard';
import { StageHeading } from './StageHeading';

export type StageListProps = {
  groups: readonly StageGroup[];
  onOpenChecklist: (openingId: string) => void;
};

/** The stages one below the other. */
export function StageList({ groups, onOpenChecklist }: StageListProps) {
  return (
    <SectionList
      sections={groups.map((group) => ({ key: group.stage, data: group.items, group }))}
      keyExtractor={({ opening }) => opening.id}
      renderSectionHeader={({ section }) => <StageHeading group={section.group} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <BoardCard {...item} onPress={onOpenChecklist} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.item} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  item: { paddingBottom: spacing.sm },
});
