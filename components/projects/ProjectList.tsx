import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, sizes, spacing } from '@/constants/theme';
import type { ProjectSummary } from '@/services/database/repositories/projectSummaries';

import { buildProjectRows, type ProjectRow } from './buildProjectRows';
import { ProjectCard } from './ProjectCard';

type Props = {
  projects: ProjectSummary[];
  hasNextPage: boolean;
  header: ReactElement;
  emptyState: ReactElement | null;
  onEndReached: () => void;
  onOpen: (projectId: string) => void;
};

const MIN_COLUMN_WIDTH = 370;

export function ProjectList({ projects, hasNextPage, header, emptyState, ...callbacks }: Props) {
  const width = Math.min(useWindowDimensions().width, sizes.contentMaxWidth);
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const rows = useMemo(
    () => buildProjectRows(projects, columnCount, hasNextPage),
    [projects, columnCount, hasNextPage],
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => (
        <ProjectListRow row={item} columnCount={columnCount} onOpen={callbacks.onOpen} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={callbacks.onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layoutStyles.wideContent}
    />
  );
}

type RowProps = Pick<Props, 'onOpen'> & { row: ProjectRow; columnCount: number };

function ProjectListRow({ row: { heading, projects }, columnCount, onOpen }: RowProps) {
  const { t } = useTranslation();
  const projectCount = heading?.projectCount && (
    <AppText variant="caption" color={colors.secondaryText}>
      {t('projects.list.projectCount', { count: heading.projectCount })}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {heading && <SectionHeading title={heading.clientName} trailing={projectCount} />}
      <View style={styles.cells}>
        {projects.map((project) => (
          <View key={project.project_id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <ProjectCard project={project} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  cells: { flexDirection: 'row', marginHorizontal: -spacing.md / 2 },
  cell: { paddingHorizontal: spacing.md / 2 },
});
