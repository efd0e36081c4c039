import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabTitle } from '@/components/ui/TabTitle';
import { colors, spacing } from '@/constants/theme';
import { listCatalogGroups } from '@/domain/series/catalogGroups';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Series } from '@/types/records';
import { chunk } from '@/utils/chunk';

import { SeriesCard } from './SeriesCard';

type Props = {
  seriesList: readonly Series[];
  onOpenSeries: (seriesId: string) => void;
  /** Absent for a member who cannot write series. */
  onNewSeries?: () => void;
};

export function CatalogList({ seriesList, onOpenSeries, onNewSeries }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const columnCount = useIsTablet() ? 2 : 1;
  const sections = listCatalogGroups(t, seriesList, search).map((group) => ({
    key: group.title,
    count: group.seriesList.length,
    data: chunk(group.seriesList, columnCount),
  }));

  const header = (
    <View style={styles.header}>
      <TabTitle title={t('catalog.title')}>
        {onNewSeries && (
          <Button
            variant="pill"
            icon="add-circle"
            label={t('catalog.newSeries')}
            onPress={onNewSeries}
          />
        )}
      </TabTitle>
      <SearchField
        label={t('catalog.search')}
        placeholder={t('catalog.searchPlaceholder')}
        value={search}
        onChangeText={setSearch}
      />
    </View>
  );

  const emptyState =
    seriesList.length === 0 ? (
      <EmptyState
        icon="cloud-download-outline"
        title={t('catalog.emptyTitle')}
        message={t('catalog.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('catalog.noResultsTitle')}
        message={t('catalog.noResultsMessage')}
      >
        <Button variant="text" label={t('catalog.showAll')} onPress={() => setSearch('')} />
      </EmptyState>
    );

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => row.map((series) => series.id).join()}
      renderSectionHeader={({ section }) => (
        <SectionHeading
          title={section.key}
          trailing={
            <AppText variant="detail" color={colors.secondaryText}>
              {t('catalog.seriesCount', { count: section.count })}
            </AppText>
          }
        />
      )}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((series) => (
            <View key={series.id} style={layoutStyles.fill}>
              <SeriesCard series={series} onPress={() => onOpenSeries(series.id)} />
            </View>
          ))}
          {row.length < columnCount && <View style={layoutStyles.fill} />}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={24}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layoutStyles.wideContent}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
});
