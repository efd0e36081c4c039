import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { useCallClient } from '@/hooks/projects/useCallClient';
import type { Client } from '@/types/records';

type Props = { client: Client; onEdit: () => void };

export function ClientSummary({ client: { name, phone, notes }, onEdit }: Props) {
  const { t } = useTranslation();
  const callClient = useCallClient();
  return (
    <>
      <ListRow
        icon="person-outline"
        title={name}
        detail={phone ?? undefined}
        trailing={
          <Row gap={0}>
            {!!phone && (
              <IconButton
                icon="call-outline"
                tone="success"
                label={t('projects.client.call', { name })}
                onPress={() => callClient(phone)}
              />
            )}
            <IconButton
              icon="create-outline"
              tone="brand"
              label={t('projects.client.edit')}
              onPress={onEdit}
            />
          </Row>
        }
      />
      {!!notes && (
        <AppText variant="detail" color={colors.secondaryText} numberOfLines={4}>
          {notes}
        </AppText>
      )}
    </>
  );
}
