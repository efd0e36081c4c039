import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaterialHeading } from '@/components/bar-plan/MaterialHeading';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { groupOffcuts, type StockOffcut } from '@/domain/bar-plan/offcutStock';
import { useRemoveOffcut } from '@/hooks/bar-plan/useOffcuts';

import { OffcutRow } from './OffcutRow';

export function OffcutList({ offcuts }: { offcuts: readonly StockOffcut[] }) {
  const { t } = useTranslation();
  const removeOffcut = useRemoveOffcut();
  const [searchText, setSearchText] = useState('');
  if (offcuts.length === 0) {
    return (
      <EmptyState
        icon="layers-outline"
        title={t('barPlan.offcuts.emptyTitle')}
        message={t('barPlan.offcuts.emptyMessage')}
      />
    );
  }

  return (
    <CardSectionList
      isForm
      groups={groupOffcuts(t, offcuts, searchText)}
      getRowKey={({ id }) => id}
      header={
        <SearchField
          label={t('barPlan.offcuts.search')}
          placeholder={t('barPlan.offcuts.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      renderGroupHeader={({ rows }) => <GroupHeader offcut={rows[0]} count={rows.length} />}
      renderRow={(offcut) => <OffcutRow offcut={offcut} onRemove={() => removeOffcut(offcut)} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('barPlan.offcuts.noResults')}
          action={{ label: t('common.actions.clearSearch'), onPress: () => setSearchText('') }}
        />
      }
    />
  );
}

function GroupHeader({ offcut, count }: { offcut: StockOffcut; count: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.groupHeader}>
      <MaterialHeading
        group={offcut.group}
        countText={t('barPlan.offcuts.count', { count })}
        details={[offcut.profile_name, offcut.supplierName].filter(Boolean).join(' · ')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
