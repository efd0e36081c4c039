import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useClientSearch } from '@/hooks/projects/useClientSearch';
import type { Client } from '@/types/records';

import { ClientRow } from './ClientRow';

type Props = {
  onSelect: (client: Client) => void;
  onCreate: (name: string) => void;
  onClose: () => void;
};

export function ClientPickerSheet({ onSelect, onCreate, onClose }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useClientSearch(search);
  const name = search.trim();
  return (
    <Sheet
      visible
      title={t('projects.client.pickerTitle')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="person-add-outline"
          label={name ? t('projects.client.createNamed', { name }) : t('projects.client.create')}
          onPress={() => onCreate(name)}
        />
      }
    >
      <SearchField
        label={t('projects.client.searchLabel')}
        placeholder={t('projects.client.searchPlaceholder')}
        value={search}
        onChangeText={setSearch}
      />
      <View style={styles.results}>
        <QueryContent query={query}>
          {(clients) => (
            <FlatList
              data={clients}
              renderItem={({ item }) => <ClientRow client={item} onSelect={onSelect} />}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={
                <EmptyState
                  icon="people-outline"
                  tone="neutral"
                  title={t(name ? 'projects.client.noResultsTitle' : 'projects.client.emptyTitle')}
                />
              }
              keyboardShouldPersistTaps="handled"
            />
          )}
        </QueryContent>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the result count changes.
  results: { height: 380, flexShrink: 1 },
});
