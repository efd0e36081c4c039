import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useCallClient } from '@/hooks/projects/useCallClient';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { Client } from '@/types/records';

type Props = { title: string; client: Client | null; onEdit: () => void; onDelete: () => void };

/** The header's menu button. It is left out when the member has no action to choose. */
export function ProjectMenu({ title, client, onEdit, onDelete }: Props) {
  const { t } = useTranslation();
  const canEdit = useCanWrite('project');
  const callClient = useCallClient();
  const [isVisible, setIsVisible] = useState(false);

  const actions: SheetAction[] = [];
  if (client?.phone) {
    const { name, phone } = client;
    const label = t('projects.client.call', { name });
    actions.push({ label, detail: phone, icon: 'call-outline', onPress: () => callClient(phone) });
  }
  if (canEdit) {
    actions.push(
      { label: t('projects.header.edit'), icon: 'create-outline', onPress: onEdit },
      {
        label: t('projects.header.delete'),
        detail: t('projects.header.deleteDetail'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: onDelete,
      },
    );
  }
  if (actions.length === 0) return null;

  return (
    <View style={styles.button}>
      <IconButton
        icon="ellipsis-vertical"
        label={t('projects.header.menu')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        title={title}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The glyph is narrow, so the header's padding goes to the title.
  button: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
