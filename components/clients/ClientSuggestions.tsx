import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { useClientSearch } from '@/hooks/projects/useClientSearch';
import type { Client } from '@/types/records';

import { ClientRow } from './ClientRow';

type Props = { name: string; onSelect: (client: Client) => void };

const MAX_SUGGESTION_COUNT = 3;

/** The stored clients that match a new client's name, so that none is entered twice. */
export function ClientSuggestions({ name, onSelect }: Props) {
  const { t } = useTranslation();
  const clients = useClientSearch(name).data;
  if (!clients?.length) return null;
  return (
    <View style={styles.panel}>
      <AppText variant="caption" color={colors.secondaryText}>
        {t('projects.client.suggestions')}
      </AppText>
      {clients.slice(0, MAX_SUGGESTION_COUNT).map((client) => (
        <ClientRow key={client.id} client={client} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
